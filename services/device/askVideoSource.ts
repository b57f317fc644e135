import { getLocales } from 'expo-localization';
import { ActionSheetIOS } from 'react-native';

import { selectLanguage } from '@/domain/language';
import { createTranslator } from '@/i18n/createTranslator';

const SOURCES = ['photoLibrary', 'chooseFiles'] as const;

/** For iOS, whose Files picker does not list the photo library. Returns `undefined` on cancel. */
export function askVideoSource(): Promise<(typeof SOURCES)[number] | undefined> {
  const translate = createTranslator(selectLanguage(getLocales()));
  const options = [
    ...SOURCES.map((source) => translate(`uploads.${source}`)),
    translate('common.cancel'),
  ];
  return new Promise((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      { options, cancelButtonIndex: SOURCES.length },
      (index) => resolve(SOURCES[index]),
    );
  });
}
