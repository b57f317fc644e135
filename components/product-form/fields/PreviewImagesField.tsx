import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { limits } from '@/domain/limits';

import { useImageUpload } from './useImageUpload';
import { AddButton } from '../../ui/AddButton';
import { AppText } from '../../ui/AppText';
import { FieldMessage } from '../../ui/FieldMessage';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';
import { StoredImage } from '../../ui/StoredImage';
import { useFormField } from '../../ui/useAppForm';
import { UploadOverlay } from '../../uploads/UploadOverlay';
import { insertItem } from '../insertItem';

export function PreviewImagesField() {
  const { translate } = useTranslation();
  const { value: previewKeys, setValue } = useFormField<string[]>();
  const image = useImageUpload('preview', (storageKey) =>
    setValue((keys) => [...keys, storageKey]),
  );

  function removePreview(storageKey: string, index: number) {
    setValue(previewKeys.filter((key) => key !== storageKey));
    image.finishRemoval(storageKey, () => setValue((keys) => insertItem(keys, index, storageKey)));
  }

  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary">
        {translate('productForm.previewKeys')}
      </AppText>
      {previewKeys.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {previewKeys.map((storageKey, index) => (
            <View
              key={storageKey}
              className="aspect-[3/4] w-[31%] overflow-hidden rounded-tile border border-border bg-control"
            >
              <StoredImage storageKey={storageKey} width={288} />
              <UploadOverlay storageKey={storageKey} />
              <ScalePressable
                aria-label={translate('productForm.removePreview', { number: index + 1 })}
                onPress={() => removePreview(storageKey, index)}
                className="absolute right-0 top-0 size-11 items-center justify-center"
              >
                <View className="size-7 items-center justify-center rounded-full bg-control">
                  <Icon name="close" size={16} />
                </View>
              </ScalePressable>
            </View>
          ))}
        </View>
      )}
      {previewKeys.length < limits.maxPreviewCount && (
        <AddButton
          label={translate('productForm.addPreview')}
          isBusy={image.isAdding}
          onPress={image.addImage}
        />
      )}
      <FieldMessage
        error={image.error}
        hint={translate('productForm.previewsHint', { count: limits.maxPreviewCount })}
      />
    </View>
  );
}
