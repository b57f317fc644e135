import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { formatFileSize, getUploadId, type StoredFile } from '@/domain/files';

import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { ScalePressable } from '../ui/ScalePressable';
import { FILE_ICONS } from '../uploads/fileIcons';

interface ReviewedFileRowProps extends PropsWithChildren {
  productId: string;
  /** For a post's attachment. */
  postId?: string;
  file: StoredFile;
  /** Defaults to the file's name. */
  title?: string;
  /** Defaults to the file's size. */
  detail?: string;
}

/** Opens an asset or an attachment. Its children are shown below it. */
export function ReviewedFileRow(props: ReviewedFileRowProps) {
  const { productId, postId, file, children } = props;
  const { title = file.fileName, detail = formatFileSize(file.bytes) } = props;

  function openFile() {
    router.push({
      pathname: '/review/[productId]/[assetId]',
      params: { productId, assetId: getUploadId(file.storageKey), ...(postId && { postId }) },
    });
  }

  return (
    <ScalePressable onPress={openFile} className="min-h-11 justify-center gap-1">
      <IconRow icon={FILE_ICONS[file.contentType]} tone="info" title={title} detail={detail}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </IconRow>
      {children}
    </ScalePressable>
  );
}
