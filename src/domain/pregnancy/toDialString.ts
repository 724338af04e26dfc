// Includes the direction marks and non-breaking hyphens in a number copied from a contacts app.
const SEPARATOR_PATTERN = /[\s()./\u200E-\u2015\u202A-\u202E-]/g;

/** The digits of a typed phone number with an optional leading `+`, or null when `text` is not a phone number. */
export function toDialString(text: string): string | null {
  // In "+44 (0)20…" the trunk prefix is not dialed.
  const dialString = text.replace(/(\+\d+)\s*\(0\)/, '$1').replace(SEPARATOR_PATTERN, '');
  return /^\+?\d{2,17}$/.test(dialString) ? dialString : null;
}
