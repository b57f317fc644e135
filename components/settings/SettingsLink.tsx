import { type Href, router } from 'expo-router';
import type { ComponentProps } from 'react';

import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { ScalePressable } from '../ui/ScalePressable';

export function SettingsLink({
  href,
  ...rowProps
}: { href: Href } & ComponentProps<typeof IconRow>) {
  return (
    <ScalePressable hitSlop={8} onPress={() => router.push(href)}>
      <IconRow {...rowProps}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </IconRow>
    </ScalePressable>
  );
}
