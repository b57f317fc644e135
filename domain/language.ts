import * as z from 'zod';

export const languageSchema = z.enum(['en', 'ko']);
export type Language = z.infer<typeof languageSchema>;

/** Returns the first of the device's preferred languages that Madang has. */
export function selectLanguage(locales: readonly { languageCode: string | null }[]): Language {
  const languages = locales.map(({ languageCode }) => languageSchema.safeParse(languageCode).data);
  return languages.find((language) => language !== undefined) ?? 'en';
}
