import { useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren } from 'react';

import { getErrorCode } from '@/domain/errors';
import { type Language, selectLanguage } from '@/domain/language';
import { createTranslator, type Translate } from '@/i18n/createTranslator';

import { usePreferences } from './preferences';
import { useRequiredContext } from './useRequiredContext';

interface Translation {
  language: Language;
  translate: Translate;
  /** Returns the sentence that explains `error` to the user. */
  translateError: (error: unknown) => string;
}

const LanguageContext = createContext<Translation | null>(null);

function createTranslation(language: Language): Translation {
  const translate = createTranslator(language);
  return {
    language,
    translate,
    translateError: (error) => translate(`errors.${getErrorCode(error)}`),
  };
}

export function LanguageProvider({ children }: PropsWithChildren) {
  const systemLanguage = selectLanguage(useLocales());
  const choice = usePreferences().language;
  const language = choice === 'system' ? systemLanguage : choice;

  return <LanguageContext value={createTranslation(language)}>{children}</LanguageContext>;
}

export function useTranslation(): Translation {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}
