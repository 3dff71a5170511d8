import { zBriefingList, zKeyDateList } from '../../api/generated/schemas';
import { briefingDetailSchema } from '../../api/schemas';
import { baseApi } from '../baseApi';
import { CURSOR_PAGINATION } from '../pagination';
import { validateForecast } from '../slices/invalidForecastsSlice';

/** A section whose forecast is invalid keeps its text and has no `forecast`. */
const fetchBriefing = async (
  briefingId,
  { dispatch },
  _options,
  sendRequest,
) => {
  const { data: briefing, error } = await sendRequest({
    url: `/briefings/${encodeURIComponent(briefingId)}`,
    schema: briefingDetailSchema,
  });
  if (error) {
    return { error };
  }
  const sections = briefing.sections.map(
    ({ forecast: candidate, ...section }) => {
      const forecast = candidate && dispatch(validateForecast(candidate));
      return forecast ? { ...section, forecast } : section;
    },
  );
  return { data: { ...briefing, sections } };
};

export const briefingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBriefings: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({
        url: '/briefings',
        params: { cursor },
        schema: zBriefingList,
      }),
    }),
    getBriefing: build.query({ queryFn: fetchBriefing }),
    listKeyDates: build.query({
      query: () => ({ url: '/key-dates', schema: zKeyDateList }),
    }),
  }),
});

export const {
  useListBriefingsInfiniteQuery,
  useGetBriefingQuery,
  useListKeyDatesQuery,
} = briefingsApi;

const selectBriefingList = briefingsApi.endpoints.listBriefings.select();

/** Returns the briefings of the first page, newest first. */
export const selectRecentBriefings = state =>
  selectBriefingList(state).data?.pages[0].items ?? [];
