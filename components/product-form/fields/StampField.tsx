import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import { limits } from '@/domain/limits';
import { isPdfTooLargeToStamp } from '@/domain/stamp';

import { AppText } from '../../ui/AppText';
import { Card, CardDivider } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';
import { useProductFormContext } from '../productFormContext';

export function StampField() {
  const { translate } = useTranslation();
  const { form, values } = useProductFormContext();
  const size = formatFileSize(limits.maxStampedFileBytes);
  const largeFiles = values.assets.filter(isPdfTooLargeToStamp);

  return (
    <Card className="gap-3">
      <SwitchRow
        label={translate('productForm.isStampEnabled')}
        detail={translate('productContent.stampDetail')}
        isOn={values.isStampEnabled}
        onChange={(isOn) => form.setFieldValue('isStampEnabled', isOn)}
      />
      <CardDivider />
      <AppText variant="detail" color="secondary">
        {translate('productContent.stampExceptions', { size })}
      </AppText>
      {values.isStampEnabled && largeFiles[0] && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={translate('productContent.tooLargeToStamp', {
            fileNames: largeFiles.map(({ fileName }) => fileName).join(', '),
            size,
          })}
        />
      )}
    </Card>
  );
}
