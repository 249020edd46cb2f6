/** Zero in the digit sets that phone keypads produce: Arabic, Persian, Devanagari, full-width. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];

/**
 * Parses a non-negative number as typed in a form, with a point or a comma as the decimal
 * separator. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const normalized = [...text.trim()].map(normalizeDigit).join('').replace(/[,٫]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

function normalizeDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}
