import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { Message } from '@/domain/inquiry';

import { MessagePhoto } from './MessagePhoto';
import { MessageText } from './MessageText';
import { UnsentMessageStatus } from './UnsentMessageStatus';
import { AppText } from '../../ui/AppText';
import { formatMessageTime } from '../useDayFormatter';

interface MessageRowProps {
  message: Message;
  counterpartName: string;
  /** The date separator above the first message of a day. */
  dayText: string | null;
  showsTime: boolean;
  isUnsent: boolean;
}

export function MessageRow(props: MessageRowProps) {
  const { message, counterpartName, dayText, showsTime, isUnsent } = props;
  const { translate } = useTranslation();
  const isOwn = message.senderId === useSession().userId;
  const senderName = isOwn ? translate('inquiries.ownMessage') : counterpartName;
  const timeText = formatMessageTime(message.sentAt);

  return (
    <View
      className={`gap-1 ${isOwn ? 'items-end' : 'items-start'} ${showsTime || isUnsent ? 'pb-2' : 'pb-1'}`}
    >
      {dayText !== null && (
        <View className="my-2 self-center rounded-full bg-control px-3 py-1">
          <AppText role="heading" variant="caption" color="secondary">
            {dayText}
          </AppText>
        </View>
      )}
      {message.imageKey && (
        <MessagePhoto storageKey={message.imageKey} bytes={message.imageBytes} />
      )}
      {message.text !== '' && <MessageText text={message.text} isOwn={isOwn} />}
      {isUnsent && <UnsentMessageStatus message={message} />}
      {!isUnsent && showsTime && (
        <AppText
          aria-label={`${senderName}, ${timeText}`}
          variant="caption"
          color="secondary"
          className="px-1"
        >
          {timeText}
        </AppText>
      )}
    </View>
  );
}
