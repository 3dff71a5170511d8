import { formatPercent, getDirection } from '../format';
import Tag from './Tag';

const DIRECTION_ICONS = {
  up: 'arrow-top-right',
  down: 'arrow-bottom-right',
  neutral: 'arrow-right',
};

/** Shows the percentage `value` with an arrow, a sign and a colour. */
const ChangePill = ({ value, ...tagProps }) => {
  const direction = getDirection(value);
  return (
    <Tag
      tabular
      tone={direction}
      icon={DIRECTION_ICONS[direction]}
      label={formatPercent(value)}
      {...tagProps}
    />
  );
};

export default ChangePill;
