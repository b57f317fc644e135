import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { Report } from '@/domain/report';

import { EvidenceSection } from './EvidenceSection';
import { ReportedLinks } from './ReportedLinks';
import { ReportSummary } from './ReportSummary';
import { LabeledValue } from '../review/LabeledValue';
import { AppText } from '../ui/AppText';
import { Card, CardDivider } from '../ui/Card';

export function ReportDetails({ report }: { report: Report }) {
  const { language, translate } = useTranslation();
  const { details, reporter, reporterEmail, decision } = report;

  return (
    <>
      <Card className="gap-3">
        <ReportSummary report={report} />
        <CardDivider />
        <AppText selectable color={details ? 'primary' : 'secondary'}>
          {details || translate('staff.noDetails')}
        </AppText>
        <LabeledValue
          label={translate('staff.reporter')}
          value={reporter?.name ?? reporterEmail ?? translate('staff.visitor')}
        />
        <LabeledValue
          label={translate('staff.receivedAt')}
          value={formatSeoulDateTime(report.createdAt, language)}
        />
        {decision && (
          <LabeledValue
            label={translate('staff.decidedAt')}
            value={formatSeoulDateTime(decision.decidedAt, language)}
          />
        )}
      </Card>
      {report.kind === 'thread' && <EvidenceSection report={report} />}
      {report.handle !== null && <ReportedLinks handle={report.handle} product={report.product} />}
    </>
  );
}
