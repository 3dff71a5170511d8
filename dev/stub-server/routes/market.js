import { createAccuracy, findPastForecast } from '../fixtures/forecasts.js';
import {
  createReactionResult,
  createSeasonalResult,
} from '../fixtures/tools.js';
import {
  NO_CONTENT,
  createJsonResponse,
  filterEntitled,
  requireEntitlement,
  requireEntity,
} from '../responses.js';

const BUDGET_PROBABILITIES_PCT = { 4: 15, 12: 30, 26: 35 };

export const getLatestForecast = ({ state, user }, code) => {
  requireEntitlement(user, code);
  return requireEntity(
    state.forecasts.find(({ commodityCode }) => commodityCode === code),
  );
};

const raiseP25AboveMedian = forecast => ({
  ...forecast,
  bands: forecast.bands.map((band, index) => ({
    ...band,
    p25: forecast.path[index].p50 + 1,
  })),
});

export const marketRoutes = {
  'GET /commodities': ({ state, user }) =>
    createJsonResponse({
      items: state.commodities.filter(({ code }) =>
        user.entitlements.includes(code),
      ),
    }),

  'GET /commodities/:id/forecast-accuracy': request =>
    createJsonResponse(createAccuracy(getLatestForecast(request, request.id))),

  'GET /forecasts': ({ state, user, faults }) =>
    createJsonResponse({
      items: filterEntitled(user, state.forecasts).map(forecast =>
        faults.unorderedBands && forecast.commodityCode === 'WHEAT'
          ? raiseP25AboveMedian(forecast)
          : forecast,
      ),
    }),

  'GET /forecasts/:id': ({ state, user, id }) => {
    const forecast = requireEntity(
      state.forecasts.find(latest => latest.id === id) ??
        findPastForecast(state.now, id),
    );
    requireEntitlement(user, forecast.commodityCode);
    return createJsonResponse(forecast);
  },

  'GET /budgets': ({ user }) =>
    createJsonResponse({
      items: filterEntitled(user, Object.values(user.budgets)),
    }),

  'PUT /budgets/:id': request => {
    const { user, id: commodityCode, body } = request;
    const forecast = getLatestForecast(request, commodityCode);
    user.budgets[commodityCode] = {
      commodityCode,
      price: body.price,
      forecastId: forecast.id,
      probabilities: forecast.horizonPoints.map(({ horizonWeeks, date }) => ({
        horizonWeeks,
        date,
        qualifier: 'about',
        probabilityAbovePct: BUDGET_PROBABILITIES_PCT[horizonWeeks],
      })),
    };
    return createJsonResponse(user.budgets[commodityCode]);
  },

  'DELETE /budgets/:id': ({ user, id }) => {
    delete user.budgets[id];
    return NO_CONTENT;
  },

  'POST /reaction': request => {
    const { user, body } = request;
    requireEntitlement(user, 'reaction_lab');
    const forecast = getLatestForecast(request, body.commodityCode);
    const driver = requireEntity(
      forecast.drivers.find(({ name }) => name === body.driver),
    );
    return createJsonResponse(createReactionResult(forecast, driver, body));
  },

  'POST /seasonal': request => {
    const { user, body } = request;
    requireEntitlement(user, 'seasonal');
    return createJsonResponse(
      createSeasonalResult(
        getLatestForecast(request, body.commodityCode),
        body.years,
      ),
    );
  },
};
