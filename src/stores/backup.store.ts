import { create } from 'zustand';

import type { PickedFile } from '@/services/filePicker/filePicker.types';

interface BackupState {
  isBackingUp: boolean;
  isPicking: boolean;
  /** The file that the Restore screen is about. */
  picked: PickedFile | null;
}

export const useBackup = create<BackupState>(() => ({
  isBackingUp: false,
  isPicking: false,
  picked: null,
}));
