import { useTranslation } from '@/contexts/language';

import type { ProductSubmission } from './useProductSubmission';
import { FailureNotice } from '../ui/FailureNotice';
import { FieldMessage } from '../ui/FieldMessage';

/** Says beside the buttons why a save has not finished, since the cause may be scrolled away. */
export function SubmissionMessage({ submission }: { submission: ProductSubmission }) {
  const { intent, invalidFields, isWaitingForUploads, isStoppedByUpload, error } = submission;
  const { translate } = useTranslation();

  if (intent === null) return null;
  if (invalidFields.length > 0) {
    const fields = invalidFields.map((field) => translate(`productForm.${field}`)).join(', ');
    return <FieldMessage error={translate('productForm.checkFields', { fields })} />;
  }
  if (isWaitingForUploads)
    return <FieldMessage hint={translate('productForm.waitingForUploads')} />;
  if (isStoppedByUpload) {
    const key = intent === 'draft' ? 'productForm.savedWithoutFiles' : 'productForm.uploadsFailed';
    return <FieldMessage error={translate(key)} />;
  }
  return <FailureNotice error={error} onRetry={() => submission.saveProduct(intent)} />;
}
