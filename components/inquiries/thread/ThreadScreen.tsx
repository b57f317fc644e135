import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/contexts/language';
import type { InquiryHeading, InquiryRole } from '@/domain/inquiry';
import { summarizeInquiry } from '@/hooks/inquiries/inquirySummaries';
import { useInquiry } from '@/hooks/inquiries/useInquiry';
import { useMarkInquiryRead } from '@/hooks/inquiries/useMarkInquiryRead';
import { useMessages } from '@/hooks/inquiries/useMessages';
import { useUserBlock } from '@/hooks/inquiries/useUserBlock';

import { BlockedNotice } from './BlockedNotice';
import { Composer } from './Composer';
import { ThreadContent } from './ThreadContent';
import { ThreadMenu } from './ThreadMenu';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CounterpartAvatar } from '../CounterpartAvatar';

interface ThreadScreenProps {
  inquiryId: string;
  userRole: InquiryRole;
  /** Shown until the thread's own document is available. */
  initialHeading: InquiryHeading;
}

export function ThreadScreen({ inquiryId, userRole, initialHeading }: ThreadScreenProps) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const inquiry = useInquiry(inquiryId, userRole);
  const thread = useMessages(inquiryId);
  const userBlock = useUserBlock(inquiryId);
  useMarkInquiryRead(inquiry, userRole, thread.messages[0]);

  const summary = inquiry && summarizeInquiry(inquiry, userRole);
  const { counterpartName, productTitle } = summary ?? initialHeading;
  const name = counterpartName || translate('inquiries.deletedAccount');

  function openMenu() {
    void KeyboardController.dismiss();
    setIsMenuOpen(true);
  }

  function renderFooter() {
    if (inquiry?.isClosed) return <Notice tone="neutral" message={translate('inquiries.closed')} />;
    if (userBlock.isBlocked) return <BlockedNotice userBlock={userBlock} />;
    const heading = { counterpartName, productTitle };
    return <Composer inquiryId={inquiryId} heading={heading} isReply={inquiry !== null} />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={name}
        subtitle={productTitle || undefined}
        leading={
          <CounterpartAvatar name={counterpartName} avatarKey={summary?.avatarKey} size={40} />
        }
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={translate('inquiries.options')}
            onPress={openMenu}
          />
        }
        offlineMessage={translate('inquiries.offline')}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <ThreadContent {...thread} counterpartName={name} />
        <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
          <View className="gap-3 px-5 py-3">{renderFooter()}</View>
        </View>
      </KeyboardAvoidingView>
      {isMenuOpen && (
        <ThreadMenu
          inquiryId={inquiryId}
          userRole={userRole}
          counterpartName={name}
          hasMessages={inquiry !== null}
          userBlock={userBlock}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
