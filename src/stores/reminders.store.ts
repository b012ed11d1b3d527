import { create } from 'zustand';

import { completeReminders } from '@/lib/meals';
import type { Reminders } from '@/types/journal.types';

export const useReminders = create<Reminders>(() => completeReminders([]));
