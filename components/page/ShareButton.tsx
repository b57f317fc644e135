import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { type ComponentProps, useState } from 'react';
import { Share } from 'react-native';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { getPageUrl } from '@/domain/storefrontUrls';

import { PageAddress } from './PageAddress';
import { Button } from '../ui/Button';
import { ModalSheet } from '../ui/ModalSheet';

type ShareButtonProps = { handle: string } & Omit<
  ComponentProps<typeof Button>,
  'label' | 'onPress'
>;

/** Uses React Native's `Share`, because expo-sharing accepts only local files on Android. */
export function ShareButton({ handle, ...buttonProps }: ShareButtonProps) {
  const { translate, translateError } = useTranslation();
  const { storefrontUrl } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const pageUrl = getPageUrl(storefrontUrl, handle);

  function closeSheetAfterTask(task: Promise<unknown>) {
    void task
      .catch((error: unknown) => toast.error(translateError(error)))
      .then(() => setIsOpen(false));
  }

  async function copyAddress() {
    await setStringAsync(pageUrl);
    toast.success(translate('common.addressCopied'));
  }

  return (
    <>
      <Button
        icon="share-outline"
        label={translate('common.share')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <ModalSheet
          title={translate('common.shareTitle')}
          message={translate('common.shareMessage')}
          onClose={() => setIsOpen(false)}
        >
          <PageAddress handle={handle} />
          <Button
            icon="copy-outline"
            label={translate('common.copyAddress')}
            onPress={() => closeSheetAfterTask(copyAddress())}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={translate('common.shareWith')}
            onPress={() => closeSheetAfterTask(Share.share({ message: pageUrl }))}
          />
          <Button
            variant="secondary"
            icon="open-outline"
            label={translate('common.openPage')}
            onPress={() => closeSheetAfterTask(openURL(pageUrl))}
          />
        </ModalSheet>
      )}
    </>
  );
}
