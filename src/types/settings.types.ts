import type { DayKey } from './time.types';

export const THEMES = ['light', 'dark', 'system'] as const;
export type Theme = (typeof THEMES)[number];

export const COLUMNS = [
  'breakfast',
  'lunch',
  'dinner',
  'snacks',
  'calories',
  'portion',
  'time',
] as const;
export type Column = (typeof COLUMNS)[number];

export const SECTIONS = ['ring', 'stats', 'meals'] as const;
export type Section = (typeof SECTIONS)[number];

export interface Settings {
  dailyTarget: number | null;
  theme: Theme;
  visibleColumns: Column[];
  sectionOrder: Section[];
  goalNudgeEnabled: boolean;
  goalNudgePercent: number;
  lastNudgeDay: DayKey | null;
}
