import { useEffect, useRef, useState } from 'react';

import { useReducedMotion } from '../hooks/useReducedMotion';
import Chip from './Chip';
import ChipRow from './ChipRow';

/** Selects one of `options` (`{value, label, icon?, disabled?}`), and keeps its chip in view. */
const ChoiceChips = ({ options, value, onChange }) => {
  const rowRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [rowWidth, setRowWidth] = useState(0);
  const [centerByValue, setCenterByValue] = useState({});

  const selectedCenter = centerByValue[value];
  useEffect(() => {
    if (selectedCenter && rowWidth) {
      rowRef.current.scrollTo({
        x: Math.max(selectedCenter - rowWidth / 2, 0),
        animated: !isMotionReduced,
      });
    }
  }, [selectedCenter, rowWidth, isMotionReduced]);

  const recordCenter = (option, { x, width }) =>
    setCenterByValue(centers => ({
      ...centers,
      [option.value]: x + width / 2,
    }));

  return (
    <ChipRow
      ref={rowRef}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) =>
            recordCenter(option, nativeEvent.layout)
          }
        />
      ))}
    </ChipRow>
  );
};

export default ChoiceChips;
