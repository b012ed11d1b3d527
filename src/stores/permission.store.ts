import { create } from 'zustand';

/** Whether the system lets the app notify, as last asked. */
export const usePermission = create<{ isAllowed: boolean }>(() => ({ isAllowed: true }));
