import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';

import { InlineSheet } from './InlineSheet';
import { SheetContent } from './SheetContent';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconRow } from '../../ui/IconRow';

const CHOICES = [
  { kind: 'link', icon: 'link-outline', tone: 'info' },
  { kind: 'product', icon: 'cube-outline', tone: 'accent' },
  { kind: 'text', icon: 'text-outline', tone: 'warning' },
  { kind: 'divider', icon: 'remove-outline', tone: 'neutral' },
] as const;

interface AddBlockSheetProps {
  onChoose: (kind: Block['kind']) => void;
  onClose: () => void;
}

export function AddBlockSheet({ onChoose, onClose }: AddBlockSheetProps) {
  const { translate } = useTranslation();

  return (
    <InlineSheet isChoice title={translate('editor.addBlock')} onClose={onClose}>
      <SheetContent>
        {CHOICES.map(({ kind, icon, tone }) => (
          <Card key={kind} isDense onPress={() => onChoose(kind)}>
            <IconRow
              icon={icon}
              tone={tone}
              title={translate(`editor.${kind}`)}
              detail={translate(`editor.${kind}Detail`)}
            >
              <Icon name="chevron-forward" size={16} color="secondary" />
            </IconRow>
          </Card>
        ))}
      </SheetContent>
    </InlineSheet>
  );
}
