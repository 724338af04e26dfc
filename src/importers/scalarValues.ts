import { toKeyword } from './keywords';

// Spreadsheets save booleans in the language of their user interface.
const TRUE_KEYWORDS = ['true', 'yes', '1', 'wahr', 'vrai', 'verdadero', 'verdadeiro', 'prawda', 'vero'];
const FALSE_KEYWORDS = ['false', 'no', '0', 'falsch', 'faux', 'falso', toKeyword('fałsz')];

/** Returns `undefined` for blank or unknown `text`. */
export function parseBoolean(text: string): boolean | undefined {
  const keyword = text && toKeyword(text);
  if (TRUE_KEYWORDS.includes(keyword)) {
    return true;
  }
  return FALSE_KEYWORDS.includes(keyword) ? false : undefined;
}

/** Accepts a decimal comma and exponent notation. Returns NaN for blank or non-numeric `text`. */
export function parseNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text.normalize('NFKC').replace(',', '.'));
}
