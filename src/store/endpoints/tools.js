import { zReactionResult, zSeasonalResult } from '../../api/generated/schemas';
import { baseApi } from '../baseApi';

// A result is keyed by its inputs, so a late response cannot replace a newer
// one. It is not retained, because a new forecast or price outdates it.
const defineToolQuery = (url, schema) => ({
  query: inputs => ({ method: 'post', url, data: inputs, schema }),
  keepUnusedDataFor: 0,
});

export const toolsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Takes `{commodityCode, driver, shockPct, volume?}`. */
    computeReaction: build.query(defineToolQuery('/reaction', zReactionResult)),
    /** Takes `{commodityCode, years}`. */
    computeSeasonal: build.query(defineToolQuery('/seasonal', zSeasonalResult)),
  }),
});

export const { useComputeReactionQuery, useComputeSeasonalQuery } = toolsApi;
