import { weakMapMemoize } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import * as z from 'zod';
import {
  zBriefingList,
  zBudgetList,
  zCommodityList,
  zConversationList,
  zForecast,
  zForecastAccuracy,
  zForecastList,
  zKeyDateList,
  zNewsList,
} from '../../api/generated/schemas';
import { briefingDetailSchema, conversationSchema } from '../../api/schemas';
import { countUtf8Bytes } from '../../format';

const MAX_LIST_BYTES = 1_800_000;

const createPagesSchema = pageSchema =>
  z.object({
    pages: z.array(pageSchema).min(1),
    pageParams: z.array(z.string().nullable()),
  });

/** Of each endpoint, the `maxCount` most recently fetched queries are stored. */
const STORED_ENDPOINTS = {
  listCommodities: { maxCount: 1, schema: zCommodityList },
  listForecasts: {
    maxCount: 1,
    schema: zForecastList.extend({ etag: z.string().optional() }),
  },
  listBudgets: { maxCount: 1, schema: zBudgetList },
  listKeyDates: { maxCount: 1, schema: zKeyDateList },
  listBriefings: { maxCount: 1, schema: createPagesSchema(zBriefingList) },
  listNews: { maxCount: 64, schema: createPagesSchema(zNewsList) },
  listConversations: {
    maxCount: 1,
    schema: createPagesSchema(zConversationList),
  },
  // Skips the embedded forecasts, whose validation would dominate start-up.
  getBriefing: { maxCount: 53, schema: briefingDetailSchema },
  getForecast: { maxCount: 60, schema: zForecast },
  getForecastAccuracy: { maxCount: 30, schema: zForecastAccuracy },
  getConversation: { maxCount: 20, schema: conversationSchema },
};

export const queryRecordSchema = z.discriminatedUnion(
  'endpointName',
  Object.entries(STORED_ENDPOINTS).map(([endpointName, { schema }]) =>
    z.object({
      endpointName: z.literal(endpointName),
      arg: z.json(),
      data: schema,
    }),
  ),
);

/** Maps each query's cache key to the time of its last fetch, in epoch ms. */
export const fetchTimesSchema = z.record(z.string(), z.number());

const dropLastPage = ({ pages, pageParams }) => ({
  pages: pages.slice(0, -1),
  pageParams: pageParams.slice(0, -1),
});

/** Keeps as many of a list's first pages as fit in one record. */
const limitPages = weakMapMemoize(data => {
  let limitedData = data;
  while (
    limitedData.pages?.length > 1 &&
    countUtf8Bytes(JSON.stringify(limitedData)) > MAX_LIST_BYTES
  ) {
    limitedData = dropLastPage(limitedData);
  }
  return limitedData;
});

/** Converts RTK Query's state to a list of `{cacheKey, fetchedAt, record}`. */
export const toStoredQueries = ({ queries }) =>
  Object.entries(STORED_ENDPOINTS).flatMap(([endpointName, { maxCount }]) =>
    Object.entries(queries)
      .filter(([, query]) => query.endpointName === endpointName && query.data)
      .sort(
        ([, first], [, second]) =>
          second.fulfilledTimeStamp - first.fulfilledTimeStamp,
      )
      .slice(0, maxCount)
      .map(([cacheKey, { data, originalArgs = null, fulfilledTimeStamp }]) => ({
        cacheKey,
        fetchedAt: fulfilledTimeStamp,
        record: { endpointName, arg: originalArgs, data: limitPages(data) },
      })),
  );

/** Inverts `toStoredQueries`. Errors and pending requests are not restored. */
export const toApiState = storedQueries => ({
  queries: Object.fromEntries(
    storedQueries.map(({ cacheKey, fetchedAt, record }) => [
      cacheKey,
      {
        status: QueryStatus.fulfilled,
        endpointName: record.endpointName,
        originalArgs: record.arg ?? undefined,
        // Immer does not traverse a frozen object, which shortens start-up.
        data: Object.freeze(record.data),
        requestId: `restored:${cacheKey}`,
        startedTimeStamp: fetchedAt,
        fulfilledTimeStamp: fetchedAt,
      },
    ]),
  ),
  mutations: {},
  provided: { tags: {}, keys: {} },
});
