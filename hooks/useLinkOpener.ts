import { openURL } from 'expo-linking';

import { useTranslation } from '@/contexts/language';
import { linkUrlSchema } from '@/domain/link';
import { toast } from '@/services/toast';

/** Returns the function that opens a creator's link. Only web, mail and phone links open. */
export function useLinkOpener(): (href: unknown) => void {
  const { translate } = useTranslation();

  return (href) => {
    const { success, data: url } = linkUrlSchema.safeParse(href);
    const showFailure = () => toast.error(translate('posts.linkFailed'));
    if (success) openURL(url).catch(showFailure);
    else showFailure();
  };
}
