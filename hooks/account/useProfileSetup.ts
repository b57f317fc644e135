import { useEffect, useEffectEvent } from 'react';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { displayNameSchema } from '@/domain/account';

import { useUser } from './useUser';
import { useAction } from '../queries/useAction';

/** Creates the profile of a new account, and keeps the language of its notifications current. */
export function useProfileSetup() {
  const { displayName, writeQueue } = useSession();
  const { language } = useTranslation();
  const user = useUser();
  const { mutate: createProfile, isIdle, error, reset } = useAction('createUserProfile');
  const isMissing = user.data === null;
  const storedLanguage = user.data?.language;

  useEffect(() => {
    if (!isMissing || !isIdle) return;
    createProfile({ displayName: displayNameSchema.safeParse(displayName).data ?? null, language });
  }, [isMissing, isIdle, createProfile, displayName, language]);

  // Runs when the profile loads, not when its language changes, or two devices would alternate.
  const syncLanguage = useEffectEvent(() => {
    if (storedLanguage !== language)
      writeQueue.enqueue({ type: 'updateUser', changes: { language } });
  });
  const isReady = Boolean(user.data);
  useEffect(() => {
    if (isReady) syncLanguage();
  }, [isReady, language]);

  function retry() {
    reset();
    user.retry();
  }

  return { isReady, error: error ?? user.error, retry };
}
