import { useTranslation } from '@/contexts/language';
import { productDraftSchema } from '@/domain/productDraft';

import { ItemSheet } from './ItemSheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { useProductFormContext } from '../productFormContext';

export function AssetSheet({ storageKey, onClose }: { storageKey: string; onClose: () => void }) {
  const { translate } = useTranslation();
  const { form, values } = useProductFormContext();
  const index = values.assets.findIndex((asset) => asset.storageKey === storageKey);
  const asset = values.assets[index];
  const isLesson = values.type === 'lecture';
  if (!asset) return null;

  function setSample(isOn: boolean) {
    form.setFieldValue('assets', (assets) =>
      assets.map((other) => ({ ...other, isSample: isOn && other.storageKey === storageKey })),
    );
  }

  return (
    <ItemSheet
      field="assets"
      index={index}
      title={translate(isLesson ? 'productContent.lessonNumber' : 'productContent.fileNumber', {
        number: index + 1,
      })}
      message={asset.fileName}
      onClose={onClose}
    >
      {isLesson && (
        <form.AppField
          name={`assets[${index}].title`}
          validators={{ onChange: productDraftSchema.shape.title }}
        >
          {(field) => (
            <field.TextField label={translate('productContent.lessonTitle')} enterKeyHint="done" />
          )}
        </form.AppField>
      )}
      <SwitchRow
        label={translate('productContent.sample')}
        detail={translate('productContent.sampleDetail')}
        isOn={asset.isSample}
        onChange={setSample}
      />
    </ItemSheet>
  );
}
