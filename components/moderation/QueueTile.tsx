import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { LiveQuery } from '@/hooks/queries/useLiveQuery';
import type { PagedList } from '@/services/LiveSource';
import type { Tone } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { SkeletonBlock } from '../ui/SkeletonBlock';

interface QueueTileProps {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
  /** The queue's own first page, so that the tile costs no more for a long queue. */
  query: LiveQuery<PagedList<unknown>>;
}

function getDetailKey({ data, error }: QueueTileProps['query']) {
  if (!data) return error ? 'common.loadFailedTitle' : 'common.loading';
  return data.items.length === 0 ? 'staff.queueEmpty' : 'staff.queueWaiting';
}

export function QueueTile({ href, icon, tone, title, query }: QueueTileProps) {
  const { translate } = useTranslation();
  const { data, error } = query;

  return (
    <Card onPress={() => router.push(href)} className="grow basis-32 gap-3">
      <View className="flex-row items-center justify-between gap-2">
        <IconTile icon={icon} tone={tone} />
        {data && (
          <AppText variant="display" color={data.items.length === 0 ? 'secondary' : 'primary'}>
            {`${data.items.length}${data.hasMore ? '+' : ''}`}
          </AppText>
        )}
        {!data && !error && <SkeletonBlock className="size-8 rounded-tile" />}
      </View>
      <View>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {translate(getDetailKey(query))}
        </AppText>
      </View>
    </Card>
  );
}
