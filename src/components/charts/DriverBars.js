import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../format';
import DivergingBars from './DivergingBars';

/** "+0.62" for a driver's `contribution`. */
export const formatContribution = contribution =>
  formatNumber(contribution, { decimals: 2, signed: true });

/** A forecast's drivers on the fixed contribution scale from −1 to 1. */
const DriverBars = ({ drivers }) => {
  const { t } = useTranslation('charts');
  return (
    <DivergingBars
      testID="driver-bar"
      maxMagnitude={1}
      formatValue={formatContribution}
      items={drivers.map(({ name, direction, contribution }) => ({
        label: name,
        value: contribution,
        direction,
        accessibilityLabel: t(`driver.${direction}`, {
          name,
          contribution: formatContribution(contribution),
        }),
      }))}
    />
  );
};

export default DriverBars;
