/** The `lang` of a creator's text, which can differ from the visitor's. `undefined` inherits it. */
export function getTextLanguage(text: string): 'ko' | undefined {
  return /\p{Script=Hangul}/u.test(text) ? 'ko' : undefined;
}
