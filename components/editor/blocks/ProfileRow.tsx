import { memo } from 'react';
import { View } from 'react-native';

import { getPageTitle, type Page } from '@/domain/page';
import { pageThemes } from '@/domain/pageThemes';
import type { Sheet } from '@/hooks/editor/editorState';

import { hasEqualProps } from './hasEqualProps';
import { SelectableRow } from './SelectableRow';
import { SocialIcons } from './SocialIcons';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { UnsentBadge } from '../../ui/UnsentBadge';

interface ProfileRowProps {
  page: Page;
  isSelected: boolean;
  onOpenSheet: (sheet: Sheet) => void;
}

export const ProfileRow = memo(function ProfileRow(props: ProfileRowProps) {
  const { page, isSelected, onOpenSheet } = props;
  const theme = pageThemes[page.theme];
  const title = getPageTitle(page);
  const bio = page.bio.trim();

  return (
    <SelectableRow
      resource="page"
      isSelected={isSelected}
      onSelect={() => onOpenSheet({ type: 'profile' })}
    >
      <View className="items-center gap-1.5 p-2">
        <Avatar name={title} size={88} avatarKey={page.avatarKey} />
        <AppText variant="title" className="mt-1 text-center" style={{ color: theme.text }}>
          {title}
        </AppText>
        {bio !== '' && (
          <AppText className="text-center" style={{ color: theme.secondaryText }}>
            {bio}
          </AppText>
        )}
        <SocialIcons links={page.socialLinks} theme={theme} />
        <View className="absolute right-2 top-2">
          <UnsentBadge resource="page" />
        </View>
      </View>
    </SelectableRow>
  );
}, hasEqualProps);
