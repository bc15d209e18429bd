function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'").replace(/[-_]/g, ' ');
}

/** Returns a predicate that is true when every word of `query` occurs in one of the texts, ignoring case. */
export function createSearchMatcher(query: string): (texts: readonly string[]) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (texts) => {
    if (words.length === 0) return true;
    const searchedText = normalizeSearchText(texts.join(' '));
    return words.every((word) => searchedText.includes(word));
  };
}

/** A filter with no selected value matches everything. */
export function matchesFilter<Value>(selectedValues: readonly Value[], value: Value): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
