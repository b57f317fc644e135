import { router } from 'expo-router';

import type { Report } from '@/domain/report';

import { ReportSummary } from './ReportSummary';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function ReportRow({ report }: { report: Report }) {
  return (
    <Card onPress={() => router.push(`/reports/${report.id}`)} className="gap-3">
      <ReportSummary report={report} />
      {report.details !== '' && (
        <AppText variant="detail" color="secondary" numberOfLines={2}>
          {report.details}
        </AppText>
      )}
    </Card>
  );
}
