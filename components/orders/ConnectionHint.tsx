import { useIsOnline } from '@/contexts/connectivity';

import { AppText } from '../ui/AppText';

/** Says why the buttons beside it are disabled. Renders only offline. */
export function ConnectionHint({ message }: { message: string }) {
  if (useIsOnline()) return null;

  return (
    <AppText variant="caption" color="secondary" className="text-center">
      {message}
    </AppText>
  );
}
