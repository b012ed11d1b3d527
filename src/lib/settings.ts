import * as v from 'valibot';

import { COLUMNS, SECTIONS, THEMES, type Settings } from '@/types/settings.types';

import { PERCENT_LIMITS, TARGET_LIMITS, type Limits } from './validation';

export const DEFAULT_SETTINGS: Settings = {
  dailyTarget: null,
  theme: 'system',
  visibleColumns: [...COLUMNS],
  sectionOrder: [...SECTIONS],
  goalNudgeEnabled: false,
  goalNudgePercent: 90,
  lastNudgeDay: null,
};

function wholeWithin({ min, max }: Limits): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const everySectionOnce = v.pipe(
  v.array(v.picklist(SECTIONS)),
  v.transform((order) => [...new Set([...order, ...SECTIONS])]),
);

const fields = v.object({
  dailyTarget: v.fallback(v.nullable(wholeWithin(TARGET_LIMITS)), DEFAULT_SETTINGS.dailyTarget),
  theme: v.fallback(v.picklist(THEMES), DEFAULT_SETTINGS.theme),
  visibleColumns: v.fallback(v.array(v.picklist(COLUMNS)), DEFAULT_SETTINGS.visibleColumns),
  sectionOrder: v.fallback(everySectionOnce, DEFAULT_SETTINGS.sectionOrder),
  goalNudgeEnabled: v.fallback(v.boolean(), DEFAULT_SETTINGS.goalNudgeEnabled),
  goalNudgePercent: v.fallback(wholeWithin(PERCENT_LIMITS), DEFAULT_SETTINGS.goalNudgePercent),
  lastNudgeDay: v.fallback(v.nullable(v.pipe(v.string(), v.isoDate())), null),
});

const row = v.fallback(v.pipe(v.string(), v.parseJson(), fields), DEFAULT_SETTINGS);

/** Never throws. A damaged field falls back to its default, alone. */
export function parseSettings(json: string | undefined): Settings {
  return v.parse(row, json);
}
