import { useTranslation } from '@/contexts/language';

import { InlineSheet } from './InlineSheet';
import { SheetContent } from './SheetContent';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconRow } from '../../ui/IconRow';

interface AddBlockSheetProps {
  onChooseLink: () => void;
  onChooseProduct: () => void;
  onClose: () => void;
}

export function AddBlockSheet({ onChooseLink, onChooseProduct, onClose }: AddBlockSheetProps) {
  const { translate } = useTranslation();
  const choices = [
    { kind: 'link', icon: 'link-outline', tone: 'info', onPress: onChooseLink },
    { kind: 'product', icon: 'cube-outline', tone: 'accent', onPress: onChooseProduct },
  ] as const;

  return (
    <InlineSheet
      title={translate('editor.addBlock')}
      onClose={onClose}
      actions={<IconButton icon="close" label={translate('common.close')} onPress={onClose} />}
    >
      <SheetContent>
        {choices.map(({ kind, icon, tone, onPress }) => (
          <Card key={kind} isDense onPress={onPress}>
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
