import type { ServerContext } from '../../context';

export interface DeletionContext extends ServerContext {
  /** The account to delete. */
  userId: string;
}
