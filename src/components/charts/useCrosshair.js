import { useMemo, useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { findNearestIndex } from './model/snapPoints';

/**
 * Holds the selected snap point. A drag selects until it ends; a tap selects
 * until the next tap. `actions` keeps its identity while the selection changes.
 */
export const useCrosshair = snapPoints => {
  const { haptics } = useServices();
  const [selectedDate, setSelectedDate] = useState();
  const selectedDateRef = useRef();

  const actions = useMemo(() => {
    const selectDate = date => {
      if (date && date !== selectedDateRef.current) {
        haptics.trigger('selection');
      }
      selectedDateRef.current = date;
      setSelectedDate(date);
    };
    const selectAt = x =>
      selectDate(snapPoints[findNearestIndex(snapPoints, x)].date);
    const clearSelection = () => selectDate(undefined);
    const toggleAt = x =>
      snapPoints.some(({ date }) => date === selectedDateRef.current)
        ? clearSelection()
        : selectAt(x);
    return { selectDate, selectAt, clearSelection, toggleAt };
  }, [haptics, snapPoints]);

  return {
    selectedPoint: snapPoints.find(({ date }) => date === selectedDate),
    actions,
  };
};
