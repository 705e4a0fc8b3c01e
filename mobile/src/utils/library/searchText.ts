/** Combining accents, variation selectors, invisible characters and apostrophes. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\ufe00-\ufe0f]|[\u00ad\u200b-\u200f'‘’ʼ]/g;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;
/** Thai, Japanese and Chinese are written without spaces, so every character starts a word. */
const UNSPACED_CHARACTERS = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** "Poe’s X-Wing Café" gives poes, x, wing and cafe. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTERS, ' $& ')
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}

/** True when every query word is a prefix of one of `words`. */
export function matchesQueryWords(words: string[], queryWords: string[]): boolean {
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}
