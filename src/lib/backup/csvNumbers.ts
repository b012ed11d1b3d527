// Figures as spreadsheets write them back.

/** The point or the comma, if the file's decimals show one and not the other. */
export function decimalMarkOf(figures: Set<string>): string | undefined {
  const marks = new Set([...figures].flatMap((text) => /^\d+([.,])\d\d?$/.exec(text)?.[1] ?? []));
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** Undoes a number format where it can mean only one thing. The rest is for the field's rule. */
export function plainNumber(text: string, fileMark: string | undefined): string {
  if (/^\d([.,]\d{1,20})?e[+-]?\d\d?$/i.test(text)) return String(Number(text.replace(',', '.')));
  const [, first, decimalMark = fileMark] =
    /^[1-9]\d{0,2}([.,])\d{3}(?:([.,])\d+)?$/.exec(text) ?? [];
  return first && decimalMark && first !== decimalMark ? text.replace(first, '') : text;
}
