import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import ChoiceChips from '../../components/ChoiceChips';
import { isShockable } from './shock';

/** One chip per driver, scrolled to the selected one, and the reason for each disabled chip. */
const DriverPicker = ({ drivers, selectedName, disabled, onChange }) => {
  const { t } = useTranslation('reaction');
  const unavailableNames = drivers
    .filter(driver => !isShockable(driver))
    .map(({ name }) => name);

  return (
    <>
      <ChoiceChips
        options={drivers.map(driver => ({
          value: driver.name,
          label: driver.name,
          icon: isShockable(driver) ? undefined : 'cancel',
          disabled: disabled || !isShockable(driver),
        }))}
        value={selectedName}
        onChange={onChange}
      />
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
