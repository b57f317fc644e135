/** A sentence with `%{name}` placeholders, or its plural forms, which `count` selects. */
type Message = string | { one: string; other: string };

/** The types make both languages define the same keys. Korean has no plural forms. */
export function defineMessages<Key extends string>(
  en: Record<Key, Message>,
  ko: Record<NoInfer<Key>, string>,
) {
  return { en, ko };
}
