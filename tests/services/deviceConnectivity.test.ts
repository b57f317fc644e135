import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { deviceConnectivity } from '@/services/device/deviceConnectivity';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

test("NetInfo's reachability request is disabled", () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

test('the state is read again when the app returns to the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  deviceConnectivity.subscribe(jest.fn());
  const [, emitAppState] = addEventListener.mock.lastCall!;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
