/** HTML or SVG that is safe to embed as it is. */
export type Markup = { readonly source: string };

/** `false`, `null` and `undefined` render nothing. */
export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function serializeValue(value: MarkupValue): string {
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  if (typeof value === 'number') {
    return String(value);
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return value ? value.source : '';
}

/** A template tag that escapes every interpolated string, so that the user's text cannot become markup. */
export function createMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + serializeValue(values[index - 1]) + literal) };
}
