import type { Targets } from '@/lib/targets';
import { useSettings } from '@/stores/settings.store';
import { usePastTargets } from '@/stores/targets.store';

export function useTargets(): Targets {
  const present = useSettings((settings) => settings.dailyTarget);
  const past = usePastTargets((targets) => targets.past);
  return { present, past };
}
