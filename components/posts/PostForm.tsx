import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { AttachmentsField } from './AttachmentsField';
import { type PostFormTarget, usePostForm } from './usePostForm';
import { FormRichTextField } from '../rich-text/FormRichTextField';
import { Button } from '../ui/Button';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { LeaveConfirmation } from '../ui/LeaveConfirmation';
import { Notice } from '../ui/Notice';
import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';
import { ScrollContent } from '../ui/ScrollContent';

export function PostForm({ productId, post }: PostFormTarget) {
  const { translate } = useTranslation();
  const { form, fileImport, hasEdits, discardPost } = usePostForm({ productId, post });
  const isValid = useSelector(form.store, (state) => state.isValid);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const footer = (
    <>
      {!isValid && <Notice tone="danger" message={translate('posts.checkFields')} />}
      <View className="flex-row gap-3">
        {hasEdits && (
          <Button
            variant="secondary"
            label={translate('common.discard')}
            isDisabled={fileImport.isPending}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
        <Button
          label={translate(post ? 'posts.saveChanges' : 'posts.publish')}
          isDisabled={(post !== undefined && !hasEdits) || fileImport.isPending}
          onPress={() => void form.handleSubmit()}
          className="flex-1"
        />
      </View>
    </>
  );

  return (
    <>
      <ScrollContent footer={footer}>
        {post && <RefusedWriteNotice resource={`post/${post.id}`} />}
        <form.AppField name="title">
          {(field) => (
            <field.TextField
              label={translate('posts.postTitle')}
              hint={translate('posts.titleHint')}
            />
          )}
        </form.AppField>
        <form.AppField name="bodyHtml">
          {() => (
            <FormRichTextField
              label={translate('posts.body')}
              placeholder={translate('posts.bodyPlaceholder')}
            />
          )}
        </form.AppField>
        <form.AppField name="attachments">
          {() => <AttachmentsField fileImport={fileImport} />}
        </form.AppField>
      </ScrollContent>
      <LeaveConfirmation
        isRequired={fileImport.isPending}
        message={translate('uploads.leaveMessage')}
      />
      {isConfirmingDiscard && (
        <ConfirmationDialog
          title={translate('posts.discardTitle')}
          message={translate('posts.discardMessage')}
          confirmLabel={translate('posts.confirmDiscard')}
          onConfirm={() => {
            setIsConfirmingDiscard(false);
            discardPost();
          }}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
