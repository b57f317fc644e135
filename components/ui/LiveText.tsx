import { useState } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** A value that another control changes. The screen reader says each value after the first. */
export function LiveText(props: AppTextProps & { children: string }) {
  const [initialText] = useState(props.children);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && props.children !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged ? props.children : undefined);

  return <AppText {...props} />;
}
