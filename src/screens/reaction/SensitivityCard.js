import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import { formatInlineName, formatPercent, getDirection } from '../../format';
import { formatExactNumber, formatShockPercent } from './shock';

const ELASTICITY_DECIMALS = 4;
const DIRECTION_ICONS = {
  up: 'trending-up',
  down: 'trending-down',
  neutral: 'trending-neutral',
};

const SensitivityCard = ({ result, commodity }) => {
  const { t } = useTranslation('reaction', { keyPrefix: 'sensitivity' });
  const { driver, shockPct, fullEffectPct, elasticity, halfLifeWeeks } = result;
  return (
    <ListCard>
      <ListRow
        icon={DIRECTION_ICONS[getDirection(fullEffectPct)]}
        iconTone={shockPct === 0 ? 'neutral' : 'accent'}
        title={t(shockPct === 0 ? 'noShock' : 'fullEffect', {
          shock: formatShockPercent(shockPct),
          effect: formatPercent(fullEffectPct),
        })}
        subtitle={t(getDirection(elasticity, ELASTICITY_DECIMALS), {
          driver,
          name: formatInlineName(commodity),
          elasticity: formatExactNumber(Math.abs(elasticity)),
          halfLife: t('halfLife', {
            count: halfLifeWeeks,
            weeks: formatExactNumber(halfLifeWeeks),
          }),
        })}
      />
    </ListCard>
  );
};

export default memo(SensitivityCard);
