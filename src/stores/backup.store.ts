import { create } from 'zustand';

export const useBackup = create(() => ({ isBackingUp: false }));
