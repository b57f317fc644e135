import { useTranslation } from '@/contexts/language';
import { getErrorCode } from '@/domain/errors';

import { Button } from './Button';
import { Notice } from './Notice';

interface FailureNoticeProps {
  error: Error | null;
  onRetry: () => void;
}

/** Explains a failed action. Offers Retry unless the same input would be refused again. */
export function FailureNotice({ error, onRetry }: FailureNoticeProps) {
  const { translate, translateError } = useTranslation();
  if (!error) return null;
  const canRetry = ['unreachable', 'unexpected'].includes(getErrorCode(error));

  return (
    <Notice tone="danger" message={translateError(error)}>
      {canRetry && (
        <Button isCompact variant="on-tint" label={translate('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
