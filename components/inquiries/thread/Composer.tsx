import { useMutation } from '@tanstack/react-query';
import { TextInput, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import type { InquiryHeading } from '@/domain/inquiry';
import { limits } from '@/domain/limits';
import { useMessageDraft } from '@/hooks/inquiries/useMessageDraft';
import { usePushPermissionRequest } from '@/hooks/notifications/usePushPermission';
import { FONT_FAMILY } from '@/theme/tokens';

import { DraftPhoto } from './DraftPhoto';
import { useImagePicker } from '../../image-crop/useImagePicker';
import { MAX_FONT_SCALE } from '../../ui/AppText';
import { FieldMessage } from '../../ui/FieldMessage';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ScalePressable } from '../../ui/ScalePressable';

interface ComposerProps {
  inquiryId: string;
  heading: InquiryHeading;
  isReply: boolean;
}

export function Composer({ inquiryId, heading, isReply }: ComposerProps) {
  const { translate, translateError, language } = useTranslation();
  const { colors } = useAppearance();
  const draft = useMessageDraft(inquiryId, heading);
  const requestPushPermission = usePushPermissionRequest();
  const { pickImage } = useImagePicker();
  const picker = useMutation({
    mutationFn: async () => {
      const file = await pickImage('preview');
      if (file) await draft.attachImage(file);
    },
  });
  const label = translate(isReply ? 'inquiries.writeReply' : 'inquiries.writeMessage');

  function getErrorText(): string | undefined {
    if (!draft.isTooLong) return picker.error ? translateError(picker.error) : undefined;
    return translate('inquiries.tooLong', {
      limit: limits.maxMessageLength.toLocaleString(language),
      length: draft.text.length.toLocaleString(language),
    });
  }

  function sendMessage() {
    picker.reset();
    draft.sendDraft();
    // The sender now expects a reply, which gives the prompt its reason.
    requestPushPermission();
  }

  return (
    <>
      {draft.image && (
        <DraftPhoto key={draft.image.storageKey} image={draft.image} onRemove={draft.removeImage} />
      )}
      <FieldMessage error={getErrorText()} />
      <View className="flex-row items-end gap-2">
        <View className="py-0.5">
          <IconButton
            icon="image-outline"
            label={translate('inquiries.attachPhoto')}
            onPress={() => !picker.isPending && picker.mutate()}
          />
        </View>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.highlight}
          value={draft.text}
          onChangeText={draft.setText}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] bg-control px-4 py-3 text-[15px] leading-5 text-primary outline-none"
          style={{ fontFamily: FONT_FAMILY }}
        />
        <ScalePressable
          aria-label={translate('inquiries.send')}
          disabled={!draft.canSend}
          onPress={sendMessage}
          className={`size-11 items-center justify-center rounded-full ${draft.canSend ? 'bg-accent' : 'bg-control'}`}
        >
          <Icon name="arrow-up" color={draft.canSend ? 'on-accent' : 'secondary'} />
        </ScalePressable>
      </View>
    </>
  );
}
