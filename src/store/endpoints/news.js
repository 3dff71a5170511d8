import { zNewsList } from '../../api/generated/schemas';
import { baseApi } from '../baseApi';
import { CURSOR_PAGINATION } from '../pagination';

const toFilterParams = filter => ({
  commodity: filter?.commodityCode ?? undefined,
  assessment: filter?.assessment ?? undefined,
});

export const newsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Takes `{commodityCode?, assessment?}`; a null filter equals an absent one. */
    listNews: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      serializeQueryArgs: ({ queryArgs }) => toFilterParams(queryArgs),
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: '/news',
        params: { ...toFilterParams(filter), cursor },
        schema: zNewsList,
      }),
    }),
  }),
});

export const { useListNewsInfiniteQuery } = newsApi;
