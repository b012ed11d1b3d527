import { getLocales } from 'expo-localization';

import { regionOf, type Region } from '@/lib/foods/region';

export function readRegion(): Region {
  return regionOf(getLocales()[0].regionCode);
}
