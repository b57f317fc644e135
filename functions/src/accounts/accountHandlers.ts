import type { ActionInput } from '@/domain/actions';

import { createUserProfile } from './createUserProfile';
import type { UserContext } from '../context';
import { deleteAccount } from './deletion/deleteAccount';
import { previewAccountDeletion } from './deletion/previewAccountDeletion';
import { stopMemberRenewals } from './deletion/stopMemberRenewals';

export const accountHandlers = {
  createUserProfile,
  previewAccountDeletion,
  stopMemberRenewals,
  deleteAccount: (context: UserContext, input: ActionInput<'deleteAccount'>) =>
    deleteAccount(context, { ...input, client: 'app' }),
};
