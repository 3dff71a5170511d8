import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('probes our server on both platforms', () => {
  createNetwork('https://sheaf.test');
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://sheaf.test/healthz',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test.each([
  [true, true, true],
  [true, false, false],
  [true, null, null],
  [true, undefined, null],
  [false, null, false],
  [null, false, null],
])(
  'maps isConnected %s and isInternetReachable %s to %s',
  (isConnected, isInternetReachable, expected) => {
    NetInfo.addEventListener.mockImplementation(handler =>
      handler({ isConnected, isInternetReachable }),
    );
    const listener = jest.fn();
    createNetwork('https://sheaf.test').subscribe(listener);
    expect(listener).toHaveBeenCalledWith(expected);
  },
);
