import { zCommodityList } from '../../api/generated/schemas';
import { baseApi } from '../baseApi';

export const commoditiesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCommodities: build.query({
      query: () => ({ url: '/commodities', schema: zCommodityList }),
    }),
  }),
});

export const { useListCommoditiesQuery } = commoditiesApi;

const NO_COMMODITIES = [];
const selectCommodityList = commoditiesApi.endpoints.listCommodities.select();

export const selectCommodities = state =>
  selectCommodityList(state).data?.items ?? NO_COMMODITIES;

export const selectCommodity = (state, commodityCode) =>
  selectCommodities(state).find(({ code }) => code === commodityCode);
