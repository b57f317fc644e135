import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { useRef } from 'react';
import { Share } from 'react-native';
import type Svg from 'react-native-svg';

import { useServices } from '@/contexts/services';
import { useSetupFlag } from '@/hooks/insights/useSetupFlag';
import type { SharedFile } from '@/services/FileSharer';

import { exportQrCard } from './QrCard';

export type ShareActionName = 'copyAddress' | 'shareLink' | 'shareImage' | 'saveImage' | 'openPage';

/** The mutation's data is `true` after an action that shows no result of its own: a copy or a save. */
export function useShareActions(handle: string, url: string) {
  const { shareFile, saveFile } = useServices().fileSharer;
  const qrCardRef = useRef<Svg>(null);
  const { setFlag: recordShare } = useSetupFlag('has-shared');

  async function createImageFile(): Promise<SharedFile> {
    if (!qrCardRef.current) throw new Error('qrCardRef is not attached to a QrCard.');
    const content = await exportQrCard(qrCardRef.current);
    return { fileName: `${handle}-qr.png`, contentType: 'image/png', content };
  }

  const actions: Record<ShareActionName, () => Promise<boolean>> = {
    copyAddress: () => setStringAsync(url),
    // expo-sharing accepts only local files, so the link uses React Native's own share sheet.
    shareLink: () => Share.share({ message: url }).then(() => false),
    shareImage: () =>
      createImageFile()
        .then(shareFile)
        .then(() => false),
    saveImage: async () => (saveFile ? saveFile(await createImageFile()) : actions.shareImage()),
    openPage: () => openURL(url).then(() => false),
  };

  const mutation = useMutation({
    mutationFn: (name: ShareActionName) => actions[name](),
    onSuccess: (isConfirmed, name) => {
      if (name !== 'openPage') recordShare();
      if (isConfirmed) void notificationAsync(NotificationFeedbackType.Success);
    },
  });

  return { qrCardRef, mutation };
}
