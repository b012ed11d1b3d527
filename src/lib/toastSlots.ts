/** The toast in each place from the bottom up, or null where there is none. */
export type Slots = (string | null)[];

/** The stack starts again at the bottom rather than grow past this. */
const PREFERRED_HEIGHT = 3;

/** No toast ever moves. A new one goes above the others, and never where `isTaken` says. */
export function placeToasts(
  before: Slots,
  keys: string[],
  isTaken: (key: string, place: number) => boolean,
): Slots {
  const slots = before.map((key) => (key !== null && keys.includes(key) ? key : null));
  while (slots.at(-1) === null) slots.pop();

  for (const key of keys.filter((other) => !slots.includes(other))) {
    const freeFrom = (place: number): number =>
      slots[place] || isTaken(key, place) ? freeFrom(place + 1) : place;
    const onTop = freeFrom(slots.length);
    const place = onTop < PREFERRED_HEIGHT ? onTop : freeFrom(0);
    while (slots.length < place) slots.push(null);
    slots[place] = key;
  }
  return slots;
}
