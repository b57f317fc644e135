import { I18n } from 'i18n-js';

import type { Language } from '@/domain/language';

import { messageGroups } from './messageGroups';

type MessageGroups = typeof messageGroups;

export type MessageKey = {
  [Group in keyof MessageGroups]: `${Group}.${Extract<keyof MessageGroups[Group]['en'], string>}`;
}[keyof MessageGroups];

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

export function createTranslator(language: Language): Translate {
  const messages = Object.fromEntries(
    Object.entries(messageGroups).map(([name, group]) => [name, group[language]]),
  );
  const i18n = new I18n({ [language]: messages }, { locale: language });
  return (key, values) => i18n.t(key, values);
}
