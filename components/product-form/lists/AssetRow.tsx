import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import { formatDuration } from '@/domain/formatDuration';
import type { AssetDraft } from '@/domain/productDraft';

import { useReorderProps } from './reordering';
import { FileRow } from '../../uploads/FileRow';
import { insertItem } from '../insertItem';
import { useFormActions } from '../productFormContext';

interface AssetRowProps {
  asset: AssetDraft;
  index: number;
  isLesson: boolean;
  onEdit: (storageKey: string) => void;
}

export function AssetRow({ asset, index, isLesson, onEdit }: AssetRowProps) {
  const { translate } = useTranslation();
  const { form, showUndoToast } = useFormActions();
  const reorderProps = useReorderProps('assets', index);
  const lessonTitle = asset.title.trim() || translate('productContent.untitledLesson');
  const details = [
    asset.durationSec !== null && formatDuration(asset.durationSec),
    formatFileSize(asset.bytes),
    asset.isSample && translate('productContent.sample'),
  ];

  function restoreAsset() {
    form.setFieldValue('assets', (assets) => {
      const isSample = asset.isSample && !assets.some((other) => other.isSample);
      return insertItem(assets, index, { ...asset, isSample });
    });
  }

  function removeAsset({ canUndo }: { canUndo: boolean }) {
    form.setFieldValue('assets', (assets) =>
      assets.filter(({ storageKey }) => storageKey !== asset.storageKey),
    );
    const messageKey = isLesson ? 'productContent.lessonRemoved' : 'productContent.fileRemoved';
    if (canUndo) showUndoToast(translate(messageKey), restoreAsset);
  }

  return (
    <FileRow
      file={asset}
      title={isLesson ? `${index + 1}. ${lessonTitle}` : asset.fileName}
      detail={details.filter(Boolean).join(' · ')}
      pressableProps={reorderProps}
      onPress={() => onEdit(asset.storageKey)}
      onRemove={removeAsset}
    />
  );
}
