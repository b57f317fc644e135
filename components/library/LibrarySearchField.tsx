import { TextInput, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { FONT_FAMILY } from '@/theme/tokens';

import { MAX_FONT_SCALE } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface LibrarySearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

export function LibrarySearchField({ value, onChange, onClose }: LibrarySearchFieldProps) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();

  return (
    <View className="mx-5 mb-3 flex-row items-center gap-3">
      <View className="flex-1 flex-row items-center gap-2.5 rounded-input bg-control px-3.5">
        <Icon name="search" size={18} color="secondary" />
        <TextInput
          autoFocus
          role="searchbox"
          aria-label={translate('library.searchField')}
          placeholder={translate('library.searchField')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.highlight}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          value={value}
          onChangeText={onChange}
          className="min-h-11 min-w-0 flex-1 p-0 text-[15px] font-medium text-primary outline-none"
          style={{ fontFamily: FONT_FAMILY }}
        />
      </View>
      <IconButton icon="close" label={translate('library.closeSearch')} onPress={onClose} />
    </View>
  );
}
