import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { EvidenceMessage, Report } from '@/domain/report';
import { useReportEvidence } from '@/hooks/moderation/useReports';

import { EvidenceImage } from './EvidenceImage';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { SectionTitle } from '../ui/SectionTitle';

function EvidenceBubble({ report, message }: { report: Report; message: EvidenceMessage }) {
  const { language } = useTranslation();
  const isReported = message.senderId === report.reportedUserId;
  const senderName = isReported ? report.reportedName : report.reporter?.name;

  return (
    <View className={`gap-1 ${isReported ? 'items-start pr-8' : 'items-end pl-8'}`}>
      <AppText variant="caption" color="secondary">
        {senderName} · {formatSeoulDateTime(message.sentAt, language)}
      </AppText>
      {message.imageKey !== null && (
        <EvidenceImage reportId={report.id} imageKey={message.imageKey} />
      )}
      {message.text !== '' && (
        <View
          className={`rounded-input px-3.5 py-2.5 ${isReported ? 'bg-warning-tint' : 'bg-control'}`}
        >
          <AppText selectable>{message.text}</AppText>
        </View>
      )}
    </View>
  );
}

/** The messages that a thread's report copied, with those of the reported user highlighted. */
export function EvidenceSection({ report }: { report: Report }) {
  const { translate } = useTranslation();
  const evidenceQuery = useReportEvidence(report.id);

  return (
    <>
      <SectionTitle title={translate('staff.evidence')} />
      <Card className="gap-3">
        <InlineQueryContent query={evidenceQuery}>
          {(evidence) =>
            evidence?.messages.map((message) => (
              <EvidenceBubble key={message.id} report={report} message={message} />
            ))
          }
        </InlineQueryContent>
      </Card>
    </>
  );
}
