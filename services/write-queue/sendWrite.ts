import type { QueuedWrite } from './queuedWrites';
import type { Backend } from '../firebase/createBackend';

export function sendWrite(backend: Backend, userId: string, write: QueuedWrite): Promise<unknown> {
  switch (write.type) {
    case 'updateUser':
      return backend.usersRepository.updateUser(userId, write.changes);
    case 'updatePage':
      return backend.pagesRepository.updatePage(userId, write.changes);
    case 'saveBlock':
      return backend.pagesRepository.saveBlock(write.block);
    case 'deleteBlock':
      return backend.pagesRepository.deleteBlock(userId, write.blockId);
    case 'saveProduct':
      return backend.dispatchAction('saveProduct', {
        productId: write.productId,
        draft: write.draft,
      });
    case 'markNotificationsRead':
      return backend.notificationsRepository.markNotificationsRead(write.notificationIds);
  }
}
