import { useEffect } from 'react';

import { useSignOut } from '../account/useSignOut';
import { useUser } from '../account/useUser';

/** Signs out when the account is deleted, on this phone or anywhere else, while the app runs. */
export function useDeletedAccountSignOut(): void {
  const isErased = Boolean(useUser().data?.erasedAt);
  const { mutate: signOut } = useSignOut();

  useEffect(() => {
    if (isErased) signOut();
  }, [isErased, signOut]);
}
