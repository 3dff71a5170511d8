import * as z from 'zod';
import {
  zBriefing,
  zBriefingSection,
  zChartSpec,
  zConversation,
  zDate,
  zForecast,
  zForecastList,
  zMessage,
} from './generated/schemas';

export const QUANTILE_NAMES = ['p10', 'p25', 'p50', 'p75', 'p90'];

const describeUnorderedQuantiles = quantiles => {
  const index = QUANTILE_NAMES.slice(1).findIndex(
    (name, lowerIndex) =>
      quantiles[QUANTILE_NAMES[lowerIndex]] > quantiles[name],
  );
  if (index === -1) {
    return null;
  }
  const [lower, upper] = QUANTILE_NAMES.slice(index);
  return `${lower} (${quantiles[lower]}) exceeds ${upper} (${quantiles[upper]})`;
};

/** A forecast with p10 ≤ p25 ≤ p50 ≤ p75 ≤ p90 on every date. */
export const forecastSchema = zForecast
  .extend({ bands: zForecast.shape.bands.min(1) })
  .superRefine((forecast, context) => {
    const medianByDate = new Map(
      forecast.path.map(({ date, p50 }) => [date, p50]),
    );
    forecast.bands.forEach((band, index) => {
      const message = medianByDate.has(band.date)
        ? describeUnorderedQuantiles({
            ...band,
            p50: medianByDate.get(band.date),
          })
        : `path has no point for ${band.date}`;
      if (message) {
        context.addIssue({ code: 'custom', path: ['bands', index], message });
      }
    });
  });

const hasValidXValues = ({ type, series }) =>
  type !== 'line' ||
  series.every(({ points }) =>
    points.every(({ x }) => zDate.safeParse(x).success),
  );

const hasOrderedBands = ({ bands = [] }) =>
  bands.every(({ points }) => points.every(({ low, high }) => low <= high));

/** Parses a chart that can be drawn to itself, and anything else to `null`. */
export const chartOrNullSchema = zChartSpec
  .refine(hasValidXValues)
  .refine(hasOrderedBands)
  .nullable()
  .catch(null);

export const conversationSchema = zConversation.extend({
  messages: z.array(zMessage.extend({ chart: chartOrNullSchema })),
});

/** Only identifies a forecast, so that an invalid one does not fail its response. */
export const forecastCandidateSchema = zForecast.pick({ id: true }).loose();

export const forecastCandidateListSchema = zForecastList.extend({
  items: z.array(forecastCandidateSchema),
});

export const briefingDetailSchema = zBriefing.extend({
  sections: z
    .array(
      zBriefingSection.extend({ forecast: forecastCandidateSchema.optional() }),
    )
    .default([]),
  news: zBriefing.shape.news.default([]),
});
