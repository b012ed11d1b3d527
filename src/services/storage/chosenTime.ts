// The last time that the user chose for an entry, in `meta`.
import type { ChosenTime } from '@/lib/time/choice';

import type { MetaRepository } from './storage.types';

const KEY = 'chosenTime';

export async function getChosenTime(meta: MetaRepository): Promise<ChosenTime | null> {
  return JSON.parse((await meta.get(KEY)) ?? 'null') as ChosenTime | null;
}

export function setChosenTime(meta: MetaRepository, time: ChosenTime): Promise<void> {
  return meta.set(KEY, JSON.stringify(time));
}
