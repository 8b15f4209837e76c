/** Counts code points, as the server does: an emoji is one character, not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
