import { openURL } from 'expo-linking';

import { useTranslation } from '@/contexts/language';
import { findLinks } from '@/domain/findLinks';
import { getLinkLabel } from '@/domain/link';
import { toast } from '@/services/toast';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** Each link gets a button, which is a larger target than its text. */
export function LinkedText({ text }: { text: string }) {
  const { translate } = useTranslation();
  const showFailure = () => toast.error(translate('posts.linkFailed'));

  return (
    <>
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
    </>
  );
}
