const LENGTH = 24;

/** The start of a value from a file, in quotes, short enough for a message. */
export function excerpt(text: string): string {
  const letters = Array.from(
    text
      .slice(0, LENGTH * 4)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  );
  return `“${letters.slice(0, LENGTH).join('')}${letters.length > LENGTH ? '…' : ''}”`;
}
