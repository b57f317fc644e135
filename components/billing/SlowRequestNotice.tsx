import { useEffect, useState } from 'react';

import { useTranslation } from '@/contexts/language';

import { Notice } from '../ui/Notice';

const SLOW_REQUEST_MS = 5_000;

/** Mounted while a request runs, and visible once the request is slow. */
export function SlowRequestNotice() {
  const { translate } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, []);

  return isSlow && <Notice tone="info" icon="time" message={translate('billing.slow')} />;
}
