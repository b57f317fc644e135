import { View } from 'react-native';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';

interface CounterpartAvatarProps {
  /** Empty for a deleted account. */
  name: string;
  avatarKey?: string | null;
  size: number;
}

export function CounterpartAvatar({ name, avatarKey, size }: CounterpartAvatarProps) {
  if (name !== '') return <Avatar name={name} avatarKey={avatarKey} size={size} />;
  return (
    <View
      className="items-center justify-center rounded-full bg-control"
      style={{ width: size, height: size }}
    >
      <Icon name="person" size={size / 2} color="secondary" />
    </View>
  );
}
