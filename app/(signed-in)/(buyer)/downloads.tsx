import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { DownloadGroup } from '@/components/downloads/DownloadGroup';
import { RemoveDownloadsDialog } from '@/components/downloads/RemoveDownloadsDialog';
import { StorageCard } from '@/components/downloads/StorageCard';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useAllDownloads } from '@/hooks/downloads/useDownload';
import { useEntitlementsQuery } from '@/hooks/library/useEntitlementsQuery';
import type { Download } from '@/services/downloads/Download';

export default function DownloadsScreen() {
  const { translate } = useTranslation();
  const downloads = useAllDownloads();
  const entitlements = useEntitlementsQuery().data ?? [];
  const [removedDownloads, setRemovedDownloads] = useState<Download[] | null>(null);
  const productIds = [...new Set(downloads.map(({ productId }) => productId))].reverse();

  function renderGroup({ item: productId }: { item: string | null }) {
    const group = downloads.filter((download) => download.productId === productId);
    return (
      <DownloadGroup
        entitlement={entitlements.find((entitlement) => entitlement.productId === productId)}
        downloads={group}
        onRemove={() => setRemovedDownloads(group)}
      />
    );
  }

  const removeAllButton = (
    <Button
      isCompact
      variant="secondary"
      label={translate('downloads.removeAll')}
      onPress={() => setRemovedDownloads(downloads)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={translate('downloads.title')}
        actions={downloads.length > 0 && removeAllButton}
        offlineMessage={translate('library.offlineMessage')}
      />
      {downloads.length === 0 ? (
        <MessageState
          icon="cloud-download-outline"
          title={translate('downloads.emptyTitle')}
          message={translate('downloads.emptyMessage')}
        >
          <Button label={translate('common.goHome')} onPress={() => router.dismissTo('/library')} />
        </MessageState>
      ) : (
        <CardList
          data={productIds}
          keyExtractor={(productId) => productId ?? 'other'}
          renderItem={renderGroup}
          ListHeaderComponent={
            <View className="pb-3">
              <StorageCard downloads={downloads} />
            </View>
          }
        />
      )}
      {removedDownloads && (
        <RemoveDownloadsDialog
          downloads={removedDownloads}
          onClose={() => setRemovedDownloads(null)}
        />
      )}
    </Screen>
  );
}
