import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';

/** A `value` of null selects all categories. */
const CategoryChips = ({ categories, value, onChange }) => {
  const { t } = useTranslation('forecasts');
  return (
    <ChipRow>
      {[null, ...categories].map(category => (
        <Chip
          key={category}
          label={t(`categories.${category ?? 'all'}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
};

export default CategoryChips;
