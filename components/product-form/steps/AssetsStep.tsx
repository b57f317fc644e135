import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { formatFileSize } from '@/domain/files';
import { limits } from '@/domain/limits';
import { supportsStamps } from '@/domain/stamp';

import { AddButton } from '../../ui/AddButton';
import { FieldMessage } from '../../ui/FieldMessage';
import { Notice } from '../../ui/Notice';
import { StampField } from '../fields/StampField';
import { AssetRow } from '../lists/AssetRow';
import { AssetSheet } from '../lists/AssetSheet';
import { ListStep } from '../lists/ListStep';
import { useProductFormContext } from '../productFormContext';

const LISTED_REFUSAL_COUNT = 5;

/** The lessons of a lecture, or the files of another type. */
export function AssetsStep({ type }: { type: 'lecture' | 'pdf' | 'sheet_music' | 'ebook' }) {
  const { translate, translateError } = useTranslation();
  const { filePicker } = useServices();
  const { values, assetImport, submission } = useProductFormContext();
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const isLecture = type === 'lecture';
  const maxSize = formatFileSize(isLecture ? limits.maxVideoBytes : limits.maxFileBytes);
  const error = assetImport.error
    ? translateError(assetImport.error)
    : submission.getError('assets');
  const tip = translate(isLecture ? 'productContent.lessonTip' : 'productContent.fileTip');
  const pickFiles = () => filePicker.pickFiles(isLecture ? 'video' : 'file');
  const refusals = assetImport.data ?? [];
  const unlistedCount = refusals.length - LISTED_REFUSAL_COUNT;

  return (
    <>
      <ListStep
        field="assets"
        title={translate(isLecture ? 'productContent.lessonsTitle' : 'productContent.filesTitle')}
        hint={translate(`productContent.${type}Formats`, { size: maxSize })}
        items={values.assets}
        getKey={(asset) => asset.storageKey}
        renderRow={(asset, index) => (
          <AssetRow asset={asset} index={index} isLesson={isLecture} onEdit={setEditedKey} />
        )}
      >
        {refusals.slice(0, LISTED_REFUSAL_COUNT).map((refusal, index) => (
          <Notice key={index} tone="danger" message={refusal} />
        ))}
        {unlistedCount > 0 && (
          <FieldMessage
            error={translate('productContent.moreNotAdded', { count: unlistedCount })}
          />
        )}
        <AddButton
          label={translate(isLecture ? 'productContent.addLesson' : 'productContent.addFile')}
          isBusy={assetImport.isPending}
          hasError={error !== undefined}
          onPress={() => assetImport.mutate(pickFiles)}
        />
        <FieldMessage error={error} hint={values.assets.length > 1 ? tip : undefined} />
        {supportsStamps(type) && <StampField />}
      </ListStep>
      {editedKey && <AssetSheet storageKey={editedKey} onClose={() => setEditedKey(null)} />}
    </>
  );
}
