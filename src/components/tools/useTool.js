import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useCommodities } from '../../hooks/useCommodities';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePreference } from '../../hooks/usePreference';
import { useHasEntitlement } from '../../hooks/useSession';
import { toolInputsChanged } from '../../store/slices/preferencesSlice';

/**
 * Returns a tool's access state and its stored `inputs`. `commodity` is that of
 * the route, and undefined if that one is not entitled. Without a route
 * parameter it is the stored commodity or, failing that, the first.
 */
export const useTool = ({ entitlement, preferenceName }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const routeCode = useRoute().params?.commodityCode;
  const commodities = useCommodities();
  const isEntitled = useHasEntitlement(entitlement);
  const isOffline = useIsOffline();
  const [inputs] = usePreference(preferenceName);

  const findCommodity = code => commodities.find(item => item.code === code);
  const commodity = routeCode
    ? findCommodity(routeCode)
    : (findCommodity(inputs?.commodityCode) ?? commodities[0]);
  const hasAccess = isEntitled && Boolean(commodity);

  const updateInputs = useCallback(
    changes => dispatch(toolInputsChanged({ name: preferenceName, changes })),
    [dispatch, preferenceName],
  );

  useEffect(() => {
    if (routeCode && hasAccess) {
      updateInputs({ commodityCode: routeCode });
    }
  }, [hasAccess, routeCode, updateInputs]);

  return {
    commodity,
    isEntitled,
    isOffline,
    canRequest: hasAccess && !isOffline,
    inputs: inputs ?? {},
    updateInputs,
    selectCommodity: commodityCode => navigation.setParams({ commodityCode }),
  };
};
