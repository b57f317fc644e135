import { useTranslation } from '@/contexts/language';
import type { Insights, TrafficSource } from '@/domain/insights';
import type { MessageKey } from '@/i18n/createTranslator';

import { CountRow } from './CountRow';
import { RankedList } from './RankedList';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const SOURCES: Record<TrafficSource, { icon: IconName; nameKey: MessageKey }> = {
  instagram: { icon: 'logo-instagram', nameKey: 'editor.instagram' },
  threads: { icon: 'logo-threads', nameKey: 'insights.threads' },
  youtube: { icon: 'logo-youtube', nameKey: 'editor.youtube' },
  kakaotalk: { icon: 'chatbubble', nameKey: 'insights.kakaotalk' },
  tiktok: { icon: 'logo-tiktok', nameKey: 'editor.tiktok' },
  x: { icon: 'logo-x', nameKey: 'editor.x' },
  facebook: { icon: 'logo-facebook', nameKey: 'editor.facebook' },
  naver: { icon: 'search', nameKey: 'insights.naver' },
  google: { icon: 'logo-google', nameKey: 'insights.google' },
  madang: { icon: 'storefront-outline', nameKey: 'insights.madang' },
  direct: { icon: 'enter-outline', nameKey: 'insights.direct' },
  other: { icon: 'globe-outline', nameKey: 'insights.other' },
};

export function SourceList({ insights }: { insights: Insights }) {
  const { translate } = useTranslation();

  return (
    <RankedList
      emptyMessage={translate('insights.noVisits')}
      rows={insights.sources.map(({ source, visitCount }) => (
        <CountRow
          key={source}
          leading={<IconTile icon={SOURCES[source].icon} tone="info" />}
          label={translate(SOURCES[source].nameKey)}
          count={visitCount}
          totalCount={insights.totals.visitCount}
        />
      ))}
    />
  );
}
