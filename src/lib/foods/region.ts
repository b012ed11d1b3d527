import type { StandardMeasure } from '../measureWords';

/** What the phone's region decides about food. */
export interface Region {
  /** Whether chips are crisps, and a biscuit a scone. */
  dialect: 'US' | 'GB';
  /** In ml, but for oz and lb. */
  sizes: Record<StandardMeasure, number>;
  /** The ml in a can of soft drink. */
  can: number;
}

const BRITISH = { tsp: 5, tbsp: 15, cup: 250, 'fl oz': 28.41, pint: 568, oz: 28.35, lb: 453.6 };
const US: Region = {
  dialect: 'US',
  sizes: { ...BRITISH, tsp: 4.93, tbsp: 14.79, cup: 236.6, 'fl oz': 29.57, pint: 473.2 },
  can: 355,
};
const ELSEWHERE: Region = { dialect: 'GB', sizes: BRITISH, can: 330 };
const REGIONS: Record<string, Region> = {
  US,
  PR: US,
  PH: US,
  CA: { dialect: 'US', sizes: BRITISH, can: 355 },
  AU: { dialect: 'GB', sizes: { ...BRITISH, tbsp: 20, pint: 570 }, can: 375 },
};

export function regionOf(code: string | null): Region {
  return REGIONS[code ?? ''] ?? ELSEWHERE;
}
