import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShock, invertSign, shockSchema } from './shock';
import { useNumberField } from './useNumberField';

/** The state that the shock's slider and text field share. A drag overrides typed text. */
export const useShockInput = (shockPct, onChange) => {
  const { t } = useTranslation('reaction');
  const [draggedPct, setDraggedPct] = useState(null);
  const { minValue: min, maxValue: max } = shockSchema;
  const field = useNumberField({
    value: shockPct,
    schema: shockSchema,
    maxMagnitude: max,
    errorMessage: t('shock.invalid', {
      min: formatShock(min),
      max: formatShock(max),
    }),
    formatValue: formatShock,
    onChange,
  });
  const isDragging = draggedPct !== null;
  const sliderPct = draggedPct ?? shockPct;
  const text = isDragging ? formatShock(draggedPct) : field.inputProps.value;

  return {
    error: isDragging ? undefined : field.error,
    hasPendingValue: field.hasPendingText || sliderPct !== shockPct,
    switchSign: () => field.replaceText(invertSign(text)),
    inputProps: { ...field.inputProps, value: text },
    sliderProps: {
      min,
      max,
      value: sliderPct,
      onDrag: setDraggedPct,
      onChange: field.submitValue,
    },
  };
};
