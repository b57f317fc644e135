import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { getSocialIconName } from '@/domain/linkIcons';
import type { PageTheme } from '@/domain/pageThemes';
import { listSocialUrls, type SocialLinks } from '@/domain/socialLinks';

import { Icon } from '../../ui/Icon';
import { StatusBadge } from '../../ui/StatusBadge';

/** Draws the valid links, as the public page does, and a badge if any link is invalid. */
export function SocialIcons({ links, theme }: { links: SocialLinks; theme: PageTheme }) {
  const { translate } = useTranslation();
  const validLinks = listSocialUrls(links);
  const typedCount = Object.values(links).filter((text) => text.trim() !== '').length;

  return (
    <>
      {validLinks.length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-3 pt-2">
          {validLinks.map(({ platform }) => (
            <Icon
              key={platform}
              name={getSocialIconName(platform)}
              size={24}
              style={{ color: theme.text }}
            />
          ))}
        </View>
      )}
      {typedCount > validLinks.length && (
        <StatusBadge tone="danger" label={translate('editor.checkSocialLinks')} />
      )}
    </>
  );
}
