import { AccessibilityInfo, Platform } from 'react-native';
// eslint-disable-next-line no-restricted-imports -- This module is the wrapper that the rule names.
import { toast as sonnerToast } from 'sonner-native';

type ShowToast = typeof sonnerToast.success;

/** sonner-native marks a toast as a live region, which only Android's screen reader announces. */
function addAnnouncement(showToast: ShowToast): ShowToast {
  return (message, options) => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
    return showToast(message, options);
  };
}

export const toast = {
  show: addAnnouncement(sonnerToast),
  success: addAnnouncement(sonnerToast.success),
  info: addAnnouncement(sonnerToast.info),
  error: addAnnouncement(sonnerToast.error),
  dismiss: sonnerToast.dismiss,
};
