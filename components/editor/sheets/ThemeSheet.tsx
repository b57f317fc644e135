import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { type PageThemeName, pageThemeNameSchema } from '@/domain/pageThemes';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { InlineSheet } from './InlineSheet';
import { SheetContent } from './SheetContent';
import { ThemeSwatch } from './ThemeSwatch';

interface ThemeSheetProps {
  selectedName: PageThemeName;
  onClose: () => void;
}

export function ThemeSheet({ selectedName, onClose }: ThemeSheetProps) {
  const { translate } = useTranslation();
  const { updateProfile } = usePageWrites();

  function selectTheme(theme: PageThemeName) {
    void selectionAsync();
    updateProfile({ theme });
  }

  return (
    <InlineSheet title={translate('editor.theme')} onClose={onClose}>
      <SheetContent>
        <View
          role="radiogroup"
          aria-label={translate('editor.theme')}
          className="-mx-1 flex-row flex-wrap gap-y-2"
        >
          {pageThemeNameSchema.options.map((name) => (
            <ThemeSwatch
              key={name}
              name={name}
              isChecked={name === selectedName}
              onPress={() => selectTheme(name)}
            />
          ))}
        </View>
      </SheetContent>
    </InlineSheet>
  );
}
