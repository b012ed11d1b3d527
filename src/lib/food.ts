import type { Basis, Food, Measure, Portion, Unit } from '@/types/journal.types';
import type { Amount } from '@/types/line.types';

export type BaseUnit = 'g' | 'ml';

/** `twin` is the unit of the same size and the other kind, for water. */
export const UNIT_FACTS: Record<
  Unit,
  { label: string; base: BaseUnit; factor: number; twin: Unit }
> = {
  g: { label: 'g', base: 'g', factor: 1, twin: 'ml' },
  kg: { label: 'kg', base: 'g', factor: 1000, twin: 'l' },
  ml: { label: 'ml', base: 'ml', factor: 1, twin: 'g' },
  // A small l reads as a 1.
  l: { label: 'L', base: 'ml', factor: 1000, twin: 'kg' },
};

/** Only the food's own fields, out of an entry, a favorite or a draft. */
export function foodOf({ name, portionAmount, unit, calories, basis, measure }: Food): Food {
  return { name, portionAmount, unit, calories, basis, measure };
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

/** A size in g or ml that the app worked out, to no more places than mean anything. */
export function roundSize(size: number): number {
  return Math.max(0.1, roundTo(size, size < 20 ? 1 : 0));
}

/** A portion has two decimals, so 0.355 L becomes 355 ml. */
export function metricAmount(value: number, unit: Unit, measure: Measure | null): Amount {
  const { base, factor } = UNIT_FACTS[unit];
  const isExact = Math.abs(roundTo(value, 2) - value) < 1e-9;
  return isExact || factor === 1
    ? { kind: 'metric', value: roundTo(value, 2), unit, measure }
    : { kind: 'metric', value: roundSize(value * factor), unit: base, measure };
}

export function amountLabel(amount: number, unit: Unit): string {
  return `${amount} ${UNIT_FACTS[unit].label}`;
}

const FRACTIONS: Record<number, string> = { 25: '¼', 33: '⅓', 50: '½', 67: '⅔', 75: '¾' };

export function countLabel(count: number): string {
  const fraction = FRACTIONS[Math.round((count % 1) * 100)];
  return fraction ? `${Math.floor(count) || ''}${fraction}` : String(roundTo(count, 2));
}

const NO_PLURAL = /(mini|thin|small|medium|large|thick|whole|tsp|tbsp|oz|lb)$/;

export function measurePlural(name: string): string {
  if (NO_PLURAL.test(name)) return name;
  return /(s|x|[cs]h)$/.test(name) ? `${name}es` : `${name.replace(/f$/, 've')}s`;
}

/** "2 large" and "100 g", "2 × 125 g", or just "100 g". */
export function portionFacts({ portionAmount, unit, measure }: Portion): string[] {
  const metric = amountLabel(portionAmount, unit);
  if (!measure) return [metric];
  const { count, name } = measure;
  const each = name
    ? count > 1
      ? measurePlural(name)
      : name
    : `× ${amountLabel(roundTo(portionAmount / count, 2), unit)}`;
  return [`${countLabel(count)} ${each}`, metric];
}

export function portionLabel(portion: Portion): string {
  return portionFacts(portion).join(' · ');
}

export function caloriesLabel(calories: number | null): string {
  return calories === null ? 'no calories entered' : `${calories} kcal`;
}

export function nameKey({ name }: Pick<Food, 'name'>): string {
  return name.trim().toLowerCase();
}

/** Whether both are weights, or both volumes. */
export function isSameKind(a: Unit, b: Unit): boolean {
  return UNIT_FACTS[a].base === UNIT_FACTS[b].base;
}

/** In whole hundredths of a gram or millilitre, so that 1.1 kg and 1100 g round alike. */
function hundredthsOf(amount: number, unit: Unit): number {
  return Math.round(amount * 100) * UNIT_FACTS[unit].factor;
}

/** In g or ml. */
export function sizeOf(amount: number, unit: Unit): number {
  return hundredthsOf(amount, unit) / 100;
}

export function basisOf({ basis, calories, portionAmount: amount, unit }: Food): Basis | null {
  return calories === null ? null : (basis ?? { calories, amount, unit, isLabel: false });
}

/** The calories in 100 g or ml, to a tenth. */
export function per100Of({ calories, amount, unit }: Basis): number {
  return roundTo((100 * calories) / sizeOf(amount, unit), 1);
}

/** The calories in another portion. Null between weight and volume, which don't convert. */
export function scaleCalories(basis: Basis, amount: number, unit: Unit): number | null {
  if (!isSameKind(basis.unit, unit)) return null;
  const tenths = Math.round(basis.calories * 10);
  return Math.round(
    (tenths * hundredthsOf(amount, unit)) / (10 * hundredthsOf(basis.amount, basis.unit)),
  );
}

/** A portion of a food, with the calories that `basis` gives it. */
export function foodFrom(name: string, portion: Portion, basis: Basis | null): Food {
  const { portionAmount, unit, measure } = portion;
  const calories = basis && scaleCalories(basis, portionAmount, unit);
  const isOwn = basis?.amount === portionAmount && basis.unit === unit && !basis.isLabel;
  return {
    name,
    portionAmount,
    unit,
    measure,
    calories,
    basis: calories === null || isOwn ? null : basis,
  };
}
