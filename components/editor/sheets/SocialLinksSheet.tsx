import { useTranslation } from '@/contexts/language';
import { getSocialIconName } from '@/domain/linkIcons';
import {
  getSocialUrlSchema,
  type SocialLinks,
  type SocialPlatform,
  socialPlatformSchema,
} from '@/domain/socialLinks';
import { getValidationCode } from '@/domain/validation';
import type { Editor } from '@/hooks/editor/useEditorState';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { DraftField } from './DraftField';
import { InlineSheet } from './InlineSheet';
import { SheetContent } from './SheetContent';

export function SocialLinksSheet({ links, editor }: { links: SocialLinks; editor: Editor }) {
  const { translate } = useTranslation();
  const { updateProfile } = usePageWrites();

  function renderField(platform: SocialPlatform) {
    const savedText = links[platform] ?? '';
    const saveText = (text: string) => updateProfile({ socialLinks: { [platform]: text } });
    const errorCode =
      savedText.trim() &&
      getValidationCode(getSocialUrlSchema(platform).safeParse(savedText).error?.issues);
    const isEmail = platform === 'email';

    return (
      <DraftField
        key={platform}
        {...editor.bindDraft('socialLink', savedText, saveText, platform)}
        label={translate(`editor.${platform}`)}
        placeholder={translate(isEmail ? 'editor.emailPlaceholder' : 'editor.socialPlaceholder')}
        icon={getSocialIconName(platform)}
        error={errorCode && translate(`validation.${errorCode}`)}
        inputMode={isEmail ? 'email' : 'url'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    );
  }

  return (
    <InlineSheet
      title={translate('editor.socialLinks')}
      onBack={editor.openParentSheet}
      onClose={editor.closeSheet}
    >
      <SheetContent>{socialPlatformSchema.options.map(renderField)}</SheetContent>
    </InlineSheet>
  );
}
