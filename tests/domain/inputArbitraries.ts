import fc from 'fast-check';

/** Set `PROPERTY_SEED` and `PROPERTY_RUN_COUNT` to search further than CI does. */
export const PROPERTY_PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 20270111),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
};

const FULL_WIDTH_OFFSET = 0xfee0;

export function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

/** Parts of valid inputs, and the characters that a keyboard or a paste adds to them. */
const fragment = fc.constantFrom(
  ...['mira', 'Piano', 'example.com', 'www.', 'https://', 'mailto:', 'tel:', '010', '1234', '000'],
  ...['@', '.', ',', '-', '_', '/', '\\', '?', '#', '%', ':', '+', '(', ')', '₩', '원'],
  ...['악보', '악보'.normalize('NFD'), 'ㄱ', 'ㅏ', 'ｍ', '５', 'é', '\u0301', 'ß', 'İ', '🎹'],
  ...[' ', '\t', '\r\n', '\u00a0', '\u3000', '\u200b', '\ufeff', '\0', '\ud83c'],
);

export const typedText = fc.oneof(
  { arbitrary: fc.string({ unit: fragment, maxLength: 8 }), weight: 3 },
  fc.string({ unit: 'binary' }),
);

/** `validText` with up to two fragments inserted, so that a strict schema accepts many of them. */
export function createEditedText(validText: string) {
  const insertions = fc.array(fc.tuple(fc.nat(validText.length), fragment), { maxLength: 2 });
  return insertions.map((edits) =>
    edits.reduce(
      (text, [index, inserted]) => text.slice(0, index) + inserted + text.slice(index),
      validText,
    ),
  );
}
