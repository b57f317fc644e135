import { useTranslation } from '@/contexts/language';

import { LinkedText } from './LinkedText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function MeetingDetails({ text }: { text: string }) {
  const { translate } = useTranslation();

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="strong">
        {translate('purchase.meetingDetails')}
      </AppText>
      <LinkedText text={text} />
    </Card>
  );
}
