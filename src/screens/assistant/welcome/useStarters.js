import { useCommodity } from '../../../hooks/useCommodities';
import { useLatestForecasts } from '../../../hooks/useLatestForecasts';
import { useFavourites } from '../../../hooks/usePreference';
import { useHasEntitlement } from '../../../hooks/useSession';
import { selectStarters } from './starters';

/** Returns starters about `commodityCode` or, without it, the first favourite or first market. */
export const useStarters = commodityCode => {
  const markets = useLatestForecasts().data ?? [];
  const { favouriteCodes } = useFavourites();
  const commodity = useCommodity(commodityCode);
  const hasReactionLab = useHasEntitlement('reaction_lab');
  const hasSeasonal = useHasEntitlement('seasonal');

  const findMarket = codes =>
    markets.find(market => codes.includes(market.commodity.code));

  return selectStarters({
    subject: commodity
      ? (findMarket([commodityCode]) ?? { commodity })
      : (findMarket(favouriteCodes) ?? markets[0]),
    commodities: markets.map(market => market.commodity),
    isSubjectOnly: Boolean(commodity),
    hasReactionLab,
    hasSeasonal,
  });
};
