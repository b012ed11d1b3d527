import { create } from 'zustand';

import type { PickedFile } from '@/services/filePicker/filePicker.types';
import type { Finding } from '@/types/backup.types';

export interface Working {
  kind: 'working';
  label: string;
  percent: number;
}

interface RestoreState {
  isPicking: boolean;
  /** Work on a file goes on only while it is this one. */
  file: PickedFile | null;
  /** What the screen shows. Null if the file couldn't be read. */
  stage: Working | Finding | null;
  failure: string | null;
}

export const useRestore = create<RestoreState>(() => ({
  isPicking: false,
  file: null,
  stage: null,
  failure: null,
}));
