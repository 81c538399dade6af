/** "Food · Corner Bakery · 0.1 mi", leaving out whatever is unknown. */
export function formatFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
