/** Combining accents, variation selectors, invisible characters and apostrophes. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\ufe00-\ufe0f]|[\u00ad\u200b-\u200f'‘’ʼ]/g;
/** Pasted with the name of a set. Normalization would turn the first into the letters TM. */
const TRADEMARK_SIGNS = /[™®©]/g;
/** White space, and the punctuation of ASCII, Latin-1, the general block and CJK. */
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~¡-¿\u2010-\u205e\u3001-\u3003\u3008-\u301f]+/g;
/** Thai, symbols, Japanese, Chinese and emoji need no spaces, so every character starts a word. */
const UNSPACED_CHARACTERS =
  /[\u0e00-\u0e7f\u2190-\u2bff\u3040-\u30ff\u3400-\u9fff\u{1f000}-\u{1faff}]/gu;
const WORD_JOINERS = /[-.\u2010-\u2013]/g;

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
    .replace(TRADEMARK_SIGNS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTERS, ' $& ')
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}

/** The words under which `text` is found: "R2-D2" gives r2, d2 and r2d2. */
export function listIndexWords(text: string): string[] {
  return [...new Set(splitSearchWords(`${text} ${text.replace(WORD_JOINERS, '')}`))];
}

/** True when every query word is a prefix of one of `words`. */
export function matchesQueryWords(words: string[], queryWords: string[]): boolean {
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}
