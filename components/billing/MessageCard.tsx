import type { PropsWithChildren } from 'react';

import type { Tone } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface MessageCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** `MessageState` for one section of a screen. Its child is the one action. */
export function MessageCard({ icon, tone, title, message, children }: MessageCardProps) {
  return (
    <Card className="items-center gap-1 py-6">
      <IconTile icon={icon} tone={tone} />
      <AppText role="heading" variant="strong" className="pt-2 text-center">
        {title}
      </AppText>
      <AppText variant="detail" color="secondary" className="text-center">
        {message}
      </AppText>
      {children}
    </Card>
  );
}
