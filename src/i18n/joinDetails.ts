/** Joins the present `parts` of a caption. Undefined when none is present. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string | undefined {
  return parts.filter(Boolean).join(' · ') || undefined;
}
