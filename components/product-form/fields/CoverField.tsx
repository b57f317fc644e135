import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';

import { useImageUpload } from './useImageUpload';
import { ProductCover } from '../../products/ProductCover';
import { AddButton } from '../../ui/AddButton';
import { AppText } from '../../ui/AppText';
import { FieldMessage } from '../../ui/FieldMessage';
import { IconButton } from '../../ui/IconButton';
import { useFormField } from '../../ui/useAppForm';
import { UploadOverlay } from '../../uploads/UploadOverlay';
import { useProductFormContext } from '../productFormContext';

export function CoverField() {
  const { translate } = useTranslation();
  const { uploadQueue } = useSession();
  const { type } = useProductFormContext().values;
  const { value: coverKey, setValue } = useFormField<string | null>();
  const image = useImageUpload('cover', (storageKey) => {
    if (coverKey) uploadQueue.cancel(coverKey);
    setValue(storageKey);
  });

  function removeCover(storageKey: string) {
    setValue(null);
    image.finishRemoval(storageKey, () => setValue(storageKey));
  }

  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary">
        {translate('productForm.coverKey')}
      </AppText>
      {coverKey ? (
        <View className="overflow-hidden rounded-card">
          <ProductCover type={type} coverKey={coverKey} size="wide" />
          <UploadOverlay storageKey={coverKey} />
          <View className="absolute right-3 top-3 flex-row gap-2">
            <IconButton
              icon="image-outline"
              label={translate('productForm.changeCover')}
              onPress={image.addImage}
            />
            <IconButton
              icon="trash-outline"
              label={translate('productForm.removeCover')}
              onPress={() => removeCover(coverKey)}
            />
          </View>
        </View>
      ) : (
        <AddButton
          label={translate('productForm.addCover')}
          isBusy={image.isAdding}
          onPress={image.addImage}
        />
      )}
      <FieldMessage error={image.error} />
      {image.cropDialog}
    </View>
  );
}
