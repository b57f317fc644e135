import { getInitial } from '@/domain/page';
import { placeholderGradient } from '@/domain/pageThemes';

import { AppText } from './AppText';
import { PlaceholderTile } from './PlaceholderTile';
import { StoredImage } from './StoredImage';

interface AvatarProps {
  name: string;
  size: number;
  avatarKey?: string | null;
}

export function Avatar({ name, size, avatarKey }: AvatarProps) {
  return (
    <PlaceholderTile shape={{ width: size, height: size, borderRadius: size / 2 }}>
      <AppText
        variant="strong"
        allowFontScaling={false}
        style={{
          color: placeholderGradient.content,
          fontSize: size * 0.42,
          lineHeight: size * 0.56,
        }}
      >
        {getInitial(name)}
      </AppText>
      {avatarKey && <StoredImage storageKey={avatarKey} width={288} />}
    </PlaceholderTile>
  );
}
