import type { AppServices } from '../AppServices';
import { getAccountDirectory } from '../FileStorage';
import { isAccountDeleted } from './accountApi';

/**
 * Returns whether the account is deleted. Call it when the session of `userId` has ended.
 * Firebase also ends a session after a password change, and that must keep the unsent writes.
 */
export async function removeDataIfDeleted(
  { filePicker, fileStorage, pushService, storefrontUrl }: AppServices,
  userId: string,
): Promise<boolean> {
  if (!(await isAccountDeleted(storefrontUrl, userId))) return false;
  await fileStorage.removeDirectory(getAccountDirectory(userId));
  filePicker.removePickedFiles();
  await pushService.clearNotifications();
  return true;
}
