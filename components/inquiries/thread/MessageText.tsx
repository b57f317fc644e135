import { View } from 'react-native';

import { splitLinks } from '@/domain/findLinks';
import { useLinkOpener } from '@/hooks/useLinkOpener';

import { AppText } from '../../ui/AppText';

export function MessageText({ text, isOwn }: { text: string; isOwn: boolean }) {
  const openLink = useLinkOpener();
  const bubbleClass = isOwn
    ? 'rounded-br-md border-accent bg-accent'
    : 'rounded-bl-md border-border bg-card';

  return (
    <View className={`max-w-[82%] rounded-card border px-3.5 py-2.5 ${bubbleClass}`}>
      <AppText selectable color={isOwn ? 'on-accent' : 'primary'}>
        {splitLinks(text).map(({ text: part, url }, index) =>
          url === null ? (
            part
          ) : (
            <AppText
              key={index}
              role="link"
              variant="row"
              color={isOwn ? 'on-accent' : 'accent'}
              onPress={() => openLink(url)}
              className="underline"
            >
              {part}
            </AppText>
          ),
        )}
      </AppText>
    </View>
  );
}
