import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { Report } from '@/domain/report';

import { WaitingTime } from '../review/WaitingTime';
import { AppText } from '../ui/AppText';
import { IconRow } from '../ui/IconRow';
import { StatusBadge } from '../ui/StatusBadge';

const KIND_ICONS = {
  page: 'globe-outline',
  product: 'pricetag-outline',
  thread: 'chatbubbles-outline',
} as const;

/** What was reported, for which category, and when. */
export function ReportSummary({ report }: { report: Report }) {
  const { language, translate } = useTranslation();
  const { kind, status, handle, product, reportedName, createdAt } = report;
  const title = kind === 'product' && product ? product.title : reportedName;
  const kindName = translate(`staff.${kind}`);

  return (
    <>
      <IconRow
        icon={KIND_ICONS[kind]}
        tone={status === 'open' ? 'warning' : 'neutral'}
        title={title || translate('staff.deletedAccount')}
        detail={handle ? `${kindName} · @${handle}` : kindName}
      />
      <View className="flex-row flex-wrap items-center gap-1.5">
        <StatusBadge
          tone={status === 'open' ? 'danger' : 'neutral'}
          icon="flag"
          label={translate(`moderation.${report.category}`)}
        />
        {status !== 'open' && (
          <StatusBadge
            tone={status === 'taken_down' ? 'danger' : 'info'}
            label={translate(`staff.${status}`)}
          />
        )}
        <View className="ml-auto">
          {status === 'open' ? (
            <WaitingTime since={createdAt} />
          ) : (
            <AppText variant="caption" color="secondary">
              {formatSeoulDateTime(createdAt, language)}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}
