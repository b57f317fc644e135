import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Page } from '@/domain/page';
import { listSocialUrls } from '@/domain/socialLinks';
import { getPageUrl, removeUrlScheme } from '@/domain/storefrontUrls';
import type { Editor } from '@/hooks/editor/useEditorState';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { AvatarField } from './AvatarField';
import { DraftField } from './DraftField';
import { InlineSheet } from './InlineSheet';
import { SheetContent } from './SheetContent';
import { SheetRow } from './SheetRow';

export function ProfileSheet({ page, editor }: { page: Page; editor: Editor }) {
  const { bindDraft, setSheet, closeSheet } = editor;
  const { translate } = useTranslation();
  const { storefrontUrl } = useServices();
  const { updateProfile } = usePageWrites();
  const platformNames = listSocialUrls(page.socialLinks).map(({ platform }) =>
    translate(`editor.${platform}`),
  );

  return (
    <InlineSheet title={translate('editor.profile')} onClose={closeSheet}>
      <SheetContent>
        <AvatarField page={page} />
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
        <SheetRow
          icon="share-social-outline"
          label={translate('editor.socialLinks')}
          value={platformNames.join(', ') || translate('editor.noSocialLinks')}
          onPress={() => setSheet({ type: 'socialLinks' })}
        />
        <SheetRow
          icon="at-outline"
          label={translate('editor.pageAddress')}
          value={removeUrlScheme(getPageUrl(storefrontUrl, page.handle))}
          onPress={() => router.push('/change-handle')}
        />
      </SheetContent>
    </InlineSheet>
  );
}
