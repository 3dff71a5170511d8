import { ERROR_KIND } from '../../api/ApiError';
import { zConversationList } from '../../api/generated/schemas';
import { conversationSchema } from '../../api/schemas';
import { baseApi } from '../baseApi';
import { updateCacheOnSuccess } from '../cacheUpdates';
import { CURSOR_PAGINATION, mapPageItems } from '../pagination';

const CONVERSATIONS_URL = '/assistant/conversations';

const getConversationUrl = conversationId =>
  `${CONVERSATIONS_URL}/${encodeURIComponent(conversationId)}`;

export const conversationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listConversations: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({
        url: CONVERSATIONS_URL,
        params: { cursor },
        schema: zConversationList,
      }),
    }),
    getConversation: build.query({
      query: conversationId => ({
        url: getConversationUrl(conversationId),
        schema: conversationSchema,
      }),
    }),
    deleteConversation: build.mutation({
      queryFn: async (conversationId, _api, _options, sendRequest) => {
        const result = await sendRequest({
          method: 'delete',
          url: getConversationUrl(conversationId),
        });
        const isAlreadyDeleted = result.error?.kind === ERROR_KIND.notFound;
        return isAlreadyDeleted ? { data: null } : result;
      },
      onQueryStarted: updateCacheOnSuccess(
        'listConversations',
        (data, conversationId) =>
          mapPageItems(data, items =>
            items.filter(({ id }) => id !== conversationId),
          ),
      ),
    }),
  }),
});

export const {
  useListConversationsInfiniteQuery,
  useGetConversationQuery,
  useDeleteConversationMutation,
} = conversationsApi;
