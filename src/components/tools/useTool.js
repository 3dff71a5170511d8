import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { useCommodities } from '../../hooks/useCommodities';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePreference } from '../../hooks/usePreference';
import { useHasEntitlement } from '../../hooks/useSession';
import { toolInputsChanged } from '../../store/slices/preferencesSlice';

const omitUndefined = (params = {}) =>
  Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== undefined),
  );

/**
 * Returns a tool's access state and its `inputs`: the stored ones, overwritten
 * by the route's parameters. `commodity` is undefined if the route names one
 * that is not entitled; a stored one that is not gives way to the first.
 */
export const useTool = ({ entitlement, preferenceName }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { params } = useRoute();
  const routeInputs = useMemo(() => omitUndefined(params), [params]);
  const routeCode = routeInputs.commodityCode;
  const commodities = useCommodities();
  const isEntitled = useHasEntitlement(entitlement);
  const isOffline = useIsOffline();
  const [storedInputs] = usePreference(preferenceName);
  const inputs = { ...storedInputs, ...routeInputs };

  const findCommodity = code => commodities.find(item => item.code === code);
  const commodity = routeCode
    ? findCommodity(routeCode)
    : (findCommodity(inputs.commodityCode) ?? commodities[0]);
  const hasAccess = isEntitled && Boolean(commodity);

  const updateInputs = useCallback(
    changes => dispatch(toolInputsChanged({ name: preferenceName, changes })),
    [dispatch, preferenceName],
  );

  useEffect(() => {
    if (!routeCode || !hasAccess) {
      return;
    }
    updateInputs(routeInputs);
    // Left in the route, the other parameters would overwrite later changes.
    if (Object.keys(routeInputs).length > 1) {
      navigation.replaceParams({ commodityCode: routeCode });
    }
  }, [hasAccess, navigation, routeCode, routeInputs, updateInputs]);

  return {
    commodity,
    isEntitled,
    isOffline,
    canRequest: hasAccess && !isOffline,
    inputs,
    updateInputs,
    selectCommodity: commodityCode => navigation.setParams({ commodityCode }),
  };
};
