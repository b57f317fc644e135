import { type ComponentProps, useState } from 'react';
import { Keyboard } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { ShareSheet } from './ShareSheet';
import { Button } from '../ui/Button';

type ShareButtonProps = { handle: string } & Omit<
  ComponentProps<typeof Button>,
  'label' | 'onPress'
>;

export function ShareButton({ handle, ...buttonProps }: ShareButtonProps) {
  const { translate } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        icon="share-outline"
        label={translate('common.share')}
        onPress={openSheet}
        {...buttonProps}
      />
      {isOpen && <ShareSheet handle={handle} onClose={() => setIsOpen(false)} />}
    </>
  );
}
