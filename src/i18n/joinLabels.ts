/** Joins the parts of a spoken label, skipping absent ones. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
