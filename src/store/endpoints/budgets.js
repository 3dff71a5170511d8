import { zBudget, zBudgetList } from '../../api/generated/schemas';
import { baseApi } from '../baseApi';
import { updateCacheOnSuccess } from '../cacheUpdates';

const getBudgetUrl = commodityCode =>
  `/budgets/${encodeURIComponent(commodityCode)}`;

const omitBudget = (budgets, commodityCode) =>
  budgets.filter(budget => budget.commodityCode !== commodityCode);

export const budgetsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBudgets: build.query({
      query: () => ({ url: '/budgets', schema: zBudgetList }),
    }),
    saveBudget: build.mutation({
      query: ({ commodityCode, price }) => ({
        method: 'put',
        url: getBudgetUrl(commodityCode),
        data: { price },
        schema: zBudget,
      }),
      onQueryStarted: updateCacheOnSuccess(
        'listBudgets',
        ({ items }, { commodityCode }, budget) => ({
          items: [...omitBudget(items, commodityCode), budget],
        }),
      ),
    }),
    deleteBudget: build.mutation({
      query: commodityCode => ({
        method: 'delete',
        url: getBudgetUrl(commodityCode),
      }),
      onQueryStarted: updateCacheOnSuccess(
        'listBudgets',
        ({ items }, commodityCode) => ({
          items: omitBudget(items, commodityCode),
        }),
      ),
    }),
  }),
});

export const {
  useListBudgetsQuery,
  useSaveBudgetMutation,
  useDeleteBudgetMutation,
} = budgetsApi;
