/** Counts code points, as the server does: an emoji is one character, not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** "Ecobank · 180 m · Entrée nord", without the parts that are absent. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
