/** Joins the parts that have a value, as in "Dog · Beagle". */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}
