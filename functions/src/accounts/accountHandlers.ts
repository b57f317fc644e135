import type { ActionInput } from '@/domain/actions';

import { createUserProfile } from './createUserProfile';
import { deleteAccount } from './deletion/deleteAccount';
import { previewAccountDeletion } from './deletion/previewAccountDeletion';
import type { UserContext } from '../context';

export const accountHandlers = {
  createUserProfile,
  previewAccountDeletion,
  deleteAccount: (context: UserContext, input: ActionInput<'deleteAccount'>) =>
    deleteAccount(context, { ...input, client: 'app' }),
};
