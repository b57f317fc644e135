import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { getPageTitle } from '@/domain/page';
import { getPageUrl } from '@/domain/storefrontUrls';
import { usePage } from '@/hooks/page/usePage';

import { OneLineAddress } from './OneLineAddress';
import { QrCard } from './QrCard';
import { ShareAction } from './ShareAction';
import { type ShareActionName, useShareActions } from './useShareActions';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ModalSheet } from '../ui/ModalSheet';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Shows each result itself, because on Android a modal covers the toasts. */
export function ShareSheet({ handle, onClose }: { handle: string; onClose: () => void }) {
  const { translate } = useTranslation();
  const { storefrontUrl, fileSharer } = useServices();
  const title = getPageTitle({ title: usePage().data?.title ?? '', handle });
  const url = getPageUrl(storefrontUrl, handle);
  const { qrCardRef, mutation } = useShareActions(handle, url);
  const confirmedAction = mutation.data ? mutation.variables : null;
  const isCopied = confirmedAction === 'copyAddress';
  useAnnouncement(isCopied ? translate('share.copied') : undefined);

  function renderAction(name: ShareActionName, icon: IconName) {
    return (
      <ShareAction
        icon={icon}
        label={translate(`share.${name}`)}
        isBusy={mutation.isPending && mutation.variables === name}
        onPress={() => mutation.mutate(name)}
      />
    );
  }

  return (
    <ModalSheet
      title={translate('share.title')}
      message={translate('share.message')}
      onClose={onClose}
    >
      <QrCard ref={qrCardRef} title={title} url={url} />
      <View className="flex-row items-center gap-2.5 rounded-input bg-control py-2 pl-4 pr-2">
        <View className="flex-1">
          <OneLineAddress handle={handle} variant="row" />
        </View>

        <Button
          isCompact
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={translate(isCopied ? 'share.copied' : 'share.copyAddress')}
          onPress={() => mutation.mutate('copyAddress')}
        />
      </View>
      {confirmedAction === 'saveImage' && (
        <Notice tone="accent" message={translate('share.imageSaved')} />
      )}
      {mutation.isError && (
        <Notice tone="danger" message={translate(`share.${mutation.variables}Failed`)} />
      )}
      <View className="flex-row gap-1 pt-1">
        {renderAction('shareLink', 'share-outline')}
        {/* Without `saveFile`, "Save image" already opens the share sheet. */}
        {fileSharer.saveFile && renderAction('shareImage', 'qr-code-outline')}
        {renderAction('saveImage', 'download-outline')}
        {renderAction('openPage', 'open-outline')}
      </View>
    </ModalSheet>
  );
}
