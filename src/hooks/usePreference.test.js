import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { launchHook } from '../../dev/testing/launchHook';
import { useFavourites, usePreference } from './usePreference';

test('a preference survives a relaunch', async () => {
  const inputs = { commodityCode: 'CORN', driver: 'Weather', shockPct: -12.5 };
  const app = await launchHook(() => usePreference('reactionInputs'));
  const [, setInputs] = app.result.current;

  await flushAsyncWork(() => setInputs(inputs));
  await app.relaunch();

  expect(app.result.current[0]).toEqual(inputs);
});

test('toggling adds and removes a favourite', async () => {
  const { result } = await launchHook(useFavourites);

  await flushAsyncWork(() =>
    ['CORN', 'OATS', 'CORN'].forEach(result.current.toggleFavourite),
  );

  expect(result.current.favouriteCodes).toEqual(['OATS']);
});
