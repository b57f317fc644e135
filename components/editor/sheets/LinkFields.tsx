import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { LinkBlock } from '@/domain/block';
import { linkUrlSchema } from '@/domain/link';
import { isBlockEmpty } from '@/domain/pageText';
import { getValidationCode } from '@/domain/validation';
import type { BindDraft } from '@/hooks/editor/useEditorState';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { getLinkIcon } from '../getLinkIcon';
import { DraftField } from './DraftField';

interface LinkFieldsProps {
  block: LinkBlock;
  bindDraft: BindDraft;
  onSubmit: () => void;
}

export function LinkFields({ block, bindDraft, onSubmit }: LinkFieldsProps) {
  const { translate } = useTranslation();
  const { updateBlock } = usePageWrites();
  const urlInputRef = useRef<TextInput>(null);
  const urlErrorCode = getValidationCode(linkUrlSchema.safeParse(block.url).error?.issues);
  const urlMessage = urlErrorCode && translate(`validation.${urlErrorCode}`);

  return (
    <>
      <DraftField
        {...bindDraft('label', block.label, (label) => updateBlock(block.id, { label }))}
        label={translate('editor.label')}
        placeholder={translate('editor.labelPlaceholder')}
        autoFocus={isBlockEmpty(block)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => urlInputRef.current?.focus()}
      />
      <DraftField
        {...bindDraft('url', block.url, (url) => updateBlock(block.id, { url }))}
        ref={urlInputRef}
        label={translate('editor.address')}
        placeholder={translate('editor.addressPlaceholder')}
        icon={getLinkIcon(block.url)}
        hint={urlMessage}
        error={urlErrorCode === 'link-required' ? undefined : urlMessage}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
