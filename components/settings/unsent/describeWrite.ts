import type { UserEdit } from '@/hooks/account/useUnsentChanges';
import type { Translate } from '@/i18n/createTranslator';
import type { CachedNames } from '@/services/account/createCachedNames';

import type { IconName } from '../../ui/Icon';

interface WriteDescription {
  icon: IconName;
  title: string;
  /** The user's own text that identifies what was changed. It can be empty. */
  detail?: string;
}

function getBlockText(block: { kind?: string; label?: string; body?: string } | undefined) {
  return block?.label ?? block?.body;
}

export function describeWrite(
  write: UserEdit,
  names: CachedNames,
  translate: Translate,
): WriteDescription {
  if (write.type === 'sendMessage') {
    return {
      icon: 'chatbubble-outline',
      title: translate('settings.sendMessage', { name: write.heading.counterpartName }),
      detail: write.text || translate('settings.photo'),
    };
  }

  const title = translate(`settings.${write.type}`);
  switch (write.type) {
    case 'updateUser':
      return write.changes.displayName === undefined
        ? { icon: 'language-outline', title: translate('settings.alertLanguage') }
        : { icon: 'person-outline', title, detail: write.changes.displayName };
    case 'updatePage':
      return { icon: 'id-card-outline', title, detail: write.changes.title ?? write.changes.bio };
    case 'saveBlock':
      return { icon: 'albums-outline', title, detail: getBlockText(write.block) };
    case 'updateBlock': {
      const block = { ...names.findBlock(write.blockId), ...write.changes };
      return { icon: 'albums-outline', title, detail: getBlockText(block) };
    }
    case 'deleteBlock':
      return { icon: 'trash-outline', title, detail: getBlockText(names.findBlock(write.blockId)) };
    case 'saveProduct':
      return { icon: 'cube-outline', title, detail: write.draft.title };
    case 'changeSlots':
      return { icon: 'calendar-outline', title, detail: names.findProductTitle(write.productId) };
    case 'savePost':
      return { icon: 'newspaper-outline', title, detail: write.draft.title };
    case 'deletePost': {
      const detail = names.findPostTitle(write.productId, write.postId);
      return { icon: 'trash-outline', title, detail };
    }
    case 'saveProgress':
      return {
        icon: 'bookmark-outline',
        title,
        detail: names.findPurchaseTitle(write.entitlementId),
      };
    case 'updateNotificationPrefs':
      return { icon: 'notifications-outline', title };
  }
}
