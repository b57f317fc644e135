import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { createPageNumberSchema } from '@/domain/pdfViewerMessages';

import { Button } from '../ui/Button';
import { ModalSheet } from '../ui/ModalSheet';
import { TextField } from '../ui/TextField';

interface PageJumpSheetProps {
  pageCount: number;
  onGoToPage: (pageNumber: number) => void;
  onClose: () => void;
}

export function PageJumpSheet({ pageCount, onGoToPage, onClose }: PageJumpSheetProps) {
  const { translate } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: pageNumber } = createPageNumberSchema(pageCount).safeParse(text);
  const isInvalid = isSubmitted && pageNumber === undefined;

  function submitPageNumber() {
    setIsSubmitted(true);
    if (pageNumber === undefined) return;
    onGoToPage(pageNumber);
    onClose();
  }

  return (
    <ModalSheet title={translate('viewer.goToPage')} onClose={onClose}>
      <TextField
        label={translate('viewer.pageNumber')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPageNumber}
        hint={translate('viewer.pageRange', { pageCount })}
        error={isInvalid ? translate('viewer.pageOutOfRange', { pageCount }) : undefined}
        inputMode="numeric"
        returnKeyType="go"
        autoFocus
      />
      <Button label={translate('viewer.go')} onPress={submitPageNumber} />
    </ModalSheet>
  );
}
