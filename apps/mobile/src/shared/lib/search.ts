/** Lower case without accents, ligatures or apostrophes; other punctuation becomes a space. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’‘ʼ`]/g, "")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae")
    .replace(/[\s\-–.,;:/()«»"]+/g, " ")
    .trim();
}

/** Returns a predicate that is true for a text containing every word of `query`, in any order. */
export function createSearchMatcher(
  query: string,
  normalizeText: (text: string) => string = normalizeSearchText,
): (text: string) => boolean {
  const terms = normalizeSearchText(query).split(" ").filter(Boolean);
  if (terms.length === 0) return () => true;
  return (text) => {
    const normalizedText = normalizeText(text);
    return terms.every((term) => normalizedText.includes(term));
  };
}
