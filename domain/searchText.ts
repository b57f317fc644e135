/** The final consonants U+11A8 to U+11C2, as the keys that type them. */
const FINAL_CONSONANT_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
const FIRST_FINAL_CONSONANT = 0x11a8;
const COMPOUND_VOWEL_KEYS = {
  ㅘ: 'ㅗㅏ',
  ㅙ: 'ㅗㅐ',
  ㅚ: 'ㅗㅣ',
  ㅝ: 'ㅜㅓ',
  ㅞ: 'ㅜㅔ',
  ㅟ: 'ㅜㅣ',
  ㅢ: 'ㅡㅣ',
};

const KEYSTROKES = new Map(
  [
    ...FINAL_CONSONANT_KEYS.map(
      (keys, index) => [String.fromCharCode(FIRST_FINAL_CONSONANT + index), keys] as const,
    ),
    ...Object.entries(COMPOUND_VOWEL_KEYS),
  ].map(([letter, keys]) => [letter.normalize('NFKD'), keys.normalize('NFKD')]),
);

const HANGUL_VOWEL_OR_FINAL = /[\u1161-\u11c2]/g;
/** Accents, spaces, and apostrophes, of which a phone's keyboard types a curly one. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\s'‘’]/g;

function decomposeText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** While 자장 is typed, the field shows 잦. As keystrokes, the one is a prefix of the other. */
function convertToKeystrokes(decomposedText: string): string {
  return decomposedText.replace(
    HANGUL_VOWEL_OR_FINAL,
    (letter) => KEYSTROKES.get(letter) ?? letter,
  );
}

/** Includes the initial consonants of `fields`, so that ㄷㅂ finds 달빛. */
export function createSearchText(fields: string[]): string {
  const text = fields.map(decomposeText).join('\n');
  return `${convertToKeystrokes(text)}\n${text.replace(HANGUL_VOWEL_OR_FINAL, '')}`;
}

/** Returns the test of a result of `createSearchText` for every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const terms = query.split(/\s+/).map((term) => convertToKeystrokes(decomposeText(term)));
  return (searchText) => terms.every((term) => searchText.includes(term));
}
