import { formatDate } from '../../format';
import { useCommodities } from '../../hooks/useCommodities';
import ListRow from '../ListRow';

/** An event with its date and, unless `showsCommodities` is false, its commodities. */
const KeyDateRow = ({ keyDate, showsCommodities = true, ...rowProps }) => {
  const commodityNames = useCommodities()
    .filter(
      ({ code }) => showsCommodities && keyDate.commodityCodes.includes(code),
    )
    .map(({ name }) => name)
    .join(', ');
  return (
    <ListRow
      testID="key-date-row"
      icon="calendar-outline"
      title={keyDate.label}
      subtitle={[formatDate(keyDate.date, 'weekday'), commodityNames]
        .filter(Boolean)
        .join(' · ')}
      {...rowProps}
    />
  );
};

export default KeyDateRow;
