import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSellerDetails } from '../account/useSellerDetails';

/** Asks for missing seller details, and calls `onProvided` when the creator returns with them. */
export function useSellerDetailsGate(onProvided: () => void) {
  const { data: details } = useSellerDetails();
  const isFocused = useIsFocused();
  const isRequestedRef = useRef(false);
  const hasDetails = Boolean(details);

  const finishRequest = useEffectEvent(() => {
    if (!isRequestedRef.current) return;
    isRequestedRef.current = false;
    onProvided();
  });
  useEffect(() => {
    if (isFocused && hasDetails) finishRequest();
  }, [isFocused, hasDetails]);

  return {
    isMissing: details === null,
    requestDetails: () => {
      isRequestedRef.current = true;
      router.push('/seller-details');
    },
  };
}
