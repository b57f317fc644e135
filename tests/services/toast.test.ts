import { AccessibilityInfo } from 'react-native';

import { toast } from '@/services/toast';

jest.mock('react-native', () => ({
  AccessibilityInfo: { announceForAccessibilityWithOptions: jest.fn() },
  Platform: { OS: 'ios' },
}));
jest.mock('sonner-native', () => ({
  toast: Object.assign(jest.fn(), { success: jest.fn(), info: jest.fn(), error: jest.fn() }),
}));

test.each(['show', 'success', 'info', 'error'] as const)('toast.%s is announced on iOS', (kind) => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  toast[kind](`A ${kind} message`);

  expect(announce).toHaveBeenLastCalledWith(`A ${kind} message`, { queue: true });
});
