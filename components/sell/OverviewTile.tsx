import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface OverviewTileProps {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** What `badgeCount` counts, unless `detail` says it. */
  note?: string;
  badgeCount?: number;
}

export function OverviewTile({
  href,
  icon,
  tone,
  title,
  detail,
  note,
  badgeCount = 0,
}: OverviewTileProps) {
  return (
    <Card onPress={() => router.push(href)} className="grow basis-32 gap-3">
      <View className="flex-row items-center justify-between">
        <IconTile icon={icon} tone={tone} />
        <CountBadge count={badgeCount} />
      </View>
      <View>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
        {note !== undefined && <AppText variant="caption">{note}</AppText>}
      </View>
    </Card>
  );
}
