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
    case 'updateBlock':
      return backend.pagesRepository.updateBlock(userId, write.blockId, write.changes);
    case 'deleteBlock':
      return backend.pagesRepository.deleteBlock(userId, write.blockId);
    case 'saveProduct':
    case 'changeSlots':
    case 'savePost':
    case 'deletePost':
    case 'markInquiryRead': {
      const { type, ...input } = write;
      return backend.dispatchAction(type, input);
    }
    case 'sendMessage': {
      const { inquiryId, messageId, text, image } = write;
      const imageKey = image?.storageKey ?? null;
      return backend.dispatchAction('sendMessage', { inquiryId, messageId, text, imageKey });
    }
    case 'saveProgress':
      return backend.libraryRepository.saveProgress(write.entitlementId, write.changes);
    case 'markNotificationsRead':
      return backend.notificationsRepository.markNotificationsRead(write.notificationIds);
    case 'markAllNotificationsRead':
      return backend.notificationsRepository.markAllNotificationsRead(userId, write.readUntil);
    case 'updateNotificationPrefs':
      return backend.notificationsRepository.updatePrefs(userId, write.changes);
  }
}
