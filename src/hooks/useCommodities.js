import { useSelector } from 'react-redux';
import {
  selectCommodities,
  selectCommodity,
} from '../store/endpoints/commodities';

/** Returns the cached entitled commodities, which `refreshContent` keeps current. */
export const useCommodities = () => useSelector(selectCommodities);

/** Returns `undefined` for a commodity that is not entitled or not loaded yet. */
export const useCommodity = commodityCode =>
  useSelector(state => selectCommodity(state, commodityCode));
