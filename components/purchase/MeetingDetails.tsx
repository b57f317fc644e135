import { openURL } from 'expo-linking';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import { findLinks } from '@/domain/findLinks';
import { getLinkLabel } from '@/domain/link';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** Each link gets a button, which is a larger target than its text. */
export function MeetingDetails({ text }: { text: string }) {
  const { translate } = useTranslation();
  const showFailure = () => toast.error(translate('posts.linkFailed'));

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="strong">
        {translate('purchase.meetingDetails')}
      </AppText>
      <AppText selectable>{text}</AppText>
      {findLinks(text).map((url) => (
        <Button
          key={url}
          variant="secondary"
          icon="open-outline"
          label={translate('purchase.openLink', { host: getLinkLabel('', url) })}
          onPress={() => void openURL(url).catch(showFailure)}
        />
      ))}
    </Card>
  );
}
