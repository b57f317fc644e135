import { useTranslation } from '@/contexts/language';
import type { Page } from '@/domain/page';
import type { AvatarUpload } from '@/hooks/editor/useAvatarUpload';
import type { BindDraft } from '@/hooks/editor/useEditorState';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { AvatarField } from './AvatarField';
import { DraftField } from './DraftField';
import { InlineSheet } from './InlineSheet';
import { SheetContent } from './SheetContent';
import { Button } from '../../ui/Button';

interface ProfileSheetProps {
  page: Page;
  avatarUpload: AvatarUpload;
  bindDraft: BindDraft;
  onClose: () => void;
}

export function ProfileSheet({ page, avatarUpload, bindDraft, onClose }: ProfileSheetProps) {
  const { translate } = useTranslation();
  const { updateProfile } = usePageWrites();

  return (
    <InlineSheet
      title={translate('editor.profile')}
      onClose={onClose}
      actions={<Button isCompact label={translate('common.done')} onPress={onClose} />}
    >
      <SheetContent>
        <AvatarField page={page} upload={avatarUpload} />
        <DraftField
          {...bindDraft('title', page.title, (title) => updateProfile({ title }))}
          label={translate('editor.title')}
          placeholder={`@${page.handle}`}
          returnKeyType="done"
        />
        <DraftField
          {...bindDraft('bio', page.bio, (bio) => updateProfile({ bio }))}
          multiline
          label={translate('editor.bio')}
          placeholder={translate('editor.bioPlaceholder')}
        />
      </SheetContent>
    </InlineSheet>
  );
}
