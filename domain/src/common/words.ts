const UNACCENTED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i' };

/** Lower case with no accents, so that "Écija" and "ECIJA" compare equal. */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[øłđßæœı]/g, (letter) => UNACCENTED[letter] ?? letter);
}

const splitWords = (text: string): string[] => text.match(/[\p{L}\p{N}]+/gu) ?? [];

/** The folded words of a search, each once. */
export function wordsOf(text: string): string[] {
  return [...new Set(splitWords(fold(text)))];
}

/** The words under which a name is found: "C.D. O'Neill" by "cd" and "oneill" as well as by "neill". */
export function nameWordsOf(name: string): string[] {
  const joined = fold(name)
    .split(/\s+/)
    .map((part) => splitWords(part).join(''));
  return [...new Set([...wordsOf(name), ...joined])].filter(Boolean);
}

/** Whether each word of the search starts some word of the name. */
export function matchesName(name: string, search: string): boolean {
  const words = nameWordsOf(name);
  return wordsOf(search).every((start) => words.some((word) => word.startsWith(start)));
}
