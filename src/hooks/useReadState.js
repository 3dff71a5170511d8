import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectRecentBriefings } from '../store/endpoints/briefings';
import {
  briefingRead,
  forecastRead,
  selectIsBriefingUnread,
  selectIsForecastUnread,
} from '../store/slices/readStateSlice';

export const useIsForecastUnread = forecast =>
  useSelector(state => selectIsForecastUnread(state, forecast));

export const useIsBriefingUnread = briefingId =>
  useSelector(state => selectIsBriefingUnread(state, briefingId));

/** Counts the first page only, so that loading older pages does not raise it. */
export const useUnreadBriefingCount = () =>
  useSelector(
    state =>
      selectRecentBriefings(state).filter(({ id }) =>
        selectIsBriefingUnread(state, id),
      ).length,
  );

/** Marks `forecast` as read, unless it is absent or superseded. */
export const useMarkForecastRead = forecast => {
  const dispatch = useDispatch();
  const { id, commodityCode, isSuperseded } = forecast ?? {};
  useEffect(() => {
    if (id && !isSuperseded) {
      dispatch(forecastRead({ id, commodityCode }));
    }
  }, [dispatch, id, commodityCode, isSuperseded]);
};

/** Marks `briefing` as read, unless it is absent. */
export const useMarkBriefingRead = briefing => {
  const dispatch = useDispatch();
  const briefingId = briefing?.id;
  useEffect(() => {
    if (briefingId) {
      dispatch(briefingRead(briefingId));
    }
  }, [dispatch, briefingId]);
};
