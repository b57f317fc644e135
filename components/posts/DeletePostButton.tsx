import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { usePostDeletion } from '@/hooks/posts/usePostDeletion';

import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/ScreenHeader';

interface DeletePostButtonProps {
  productId: string;
  postId: string;
  title: string;
}

export function DeletePostButton({ productId, postId, title }: DeletePostButtonProps) {
  const { translate } = useTranslation();
  const deletePost = usePostDeletion(productId, postId);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    deletePost();
    navigateBack();
  }

  return (
    <>
      <IconButton
        isDestructive
        icon="trash-outline"
        label={translate('posts.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={translate('posts.deleteTitle')}
          message={translate('posts.deleteMessage', { title })}
          confirmLabel={translate('posts.confirmDelete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
