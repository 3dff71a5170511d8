import { createEmitter } from '../../../services/createEmitter';
import { findNearestIndex } from './snapPoints';

/**
 * Holds a chart's selected snap point outside React, so that a drag re-renders
 * only the subscribers whose output changes. `onChange` receives each newly
 * selected date, or `undefined` when the selection is cleared.
 */
export const createCrosshairStore = ({
  snapPoints,
  defaultDate,
  initialDate,
  onChange,
}) => {
  const { subscribe, emit } = createEmitter();
  const defaultPoint =
    snapPoints.find(({ date }) => date === defaultDate) ?? snapPoints.at(-1);
  let selectedPoint = snapPoints.find(({ date }) => date === initialDate);

  const selectPoint = snapPoint => {
    if (snapPoint === selectedPoint) {
      return;
    }
    selectedPoint = snapPoint;
    emit();
    onChange(snapPoint?.date);
  };
  const getReadoutPoint = () => selectedPoint ?? defaultPoint;
  const selectAt = x =>
    selectPoint(snapPoints[findNearestIndex(snapPoints, x)]);
  const clearSelection = () => selectPoint(undefined);

  return {
    subscribe,
    getReadoutPoint,
    selectAt,
    clearSelection,
    getSelectedPoint: () => selectedPoint,
    toggleAt: x => (selectedPoint ? clearSelection() : selectAt(x)),
    moveSelection: indexOffset =>
      selectPoint(
        snapPoints[snapPoints.indexOf(getReadoutPoint()) + indexOffset] ??
          selectedPoint,
      ),
  };
};
