import { entitlementsRevoked } from '../actions';
import { preferencesSchema, preferencesSlice } from './preferencesSlice';

it('removes only a revoked commodity from the tools’ inputs', () => {
  const preferences = preferencesSchema.parse({
    reactionInputs: {
      commodityCode: 'COCOA',
      driver: 'Grindings',
      shockPct: 5,
      volumeByCommodity: { COCOA: 20, WHEAT: 500 },
    },
    seasonalInputs: { commodityCode: 'COCOA', years: 5 },
  });

  const { reactionInputs, seasonalInputs } = preferencesSlice.reducer(
    preferences,
    entitlementsRevoked(['COCOA']),
  );

  expect(reactionInputs).toEqual({
    shockPct: 5,
    volumeByCommodity: { WHEAT: 500 },
  });
  expect(seasonalInputs).toEqual({ years: 5 });
});

it('discards stored inputs that the server would refuse', () => {
  expect(
    preferencesSchema.parse({
      reactionInputs: { shockPct: 70 },
      seasonalInputs: { years: 2 },
    }),
  ).toMatchObject({ reactionInputs: null, seasonalInputs: null });
});
