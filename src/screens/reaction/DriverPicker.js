import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { isShockable } from './shock';

/** One chip per driver, scrolled to the selected one, and the reason for each disabled chip. */
const DriverPicker = ({ drivers, selectedName, disabled, onChange }) => {
  const { t } = useTranslation('reaction');
  const rowRef = useRef(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [centreByName, setCentreByName] = useState({});
  const selectedCentre = centreByName[selectedName];
  const unavailableNames = drivers
    .filter(driver => !isShockable(driver))
    .map(({ name }) => name);

  useEffect(() => {
    if (selectedCentre && rowWidth) {
      rowRef.current.scrollTo({
        x: Math.max(selectedCentre - rowWidth / 2, 0),
      });
    }
  }, [rowWidth, selectedCentre]);

  const recordCentre = (name, { x, width }) =>
    setCentreByName(centres => ({ ...centres, [name]: x + width / 2 }));

  return (
    <>
      <ChipRow
        ref={rowRef}
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      >
        {drivers.map(({ name }) => (
          <Chip
            key={name}
            label={name}
            icon={unavailableNames.includes(name) ? 'cancel' : undefined}
            isSelected={name === selectedName}
            disabled={disabled || unavailableNames.includes(name)}
            onPress={() => onChange(name)}
            onLayout={({ nativeEvent }) =>
              recordCentre(name, nativeEvent.layout)
            }
          />
        ))}
      </ChipRow>
      {unavailableNames.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('unavailableDrivers', {
            count: unavailableNames.length,
            names: unavailableNames.join(', '),
          })}
        </AppText>
      )}
    </>
  );
};

export default DriverPicker;
