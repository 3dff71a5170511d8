import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import ResultSection from '../../components/tools/ResultSection';
import ToolQueryView from '../../components/tools/ToolQueryView';
import HorizonSelector from '../../components/HorizonSelector';
import { useHorizon } from '../../hooks/useHorizon';
import CostImpactCard from './CostImpactCard';
import DriverComparisonCard from './DriverComparisonCard';
import PathCard from './PathCard';
import SensitivityCard from './SensitivityCard';
import { formatShockPercent } from './shock';

const ReactionResult = ({ tool, query, shockInput, costCardProps }) => {
  const { t } = useTranslation('reaction');
  const horizons = query.data?.horizons ?? [];
  const availableWeeks = horizons.map(item => item.horizonWeeks);
  const [horizonWeeks, setHorizonWeeks] = useHorizon(availableWeeks);
  const horizon = horizons[availableWeeks.indexOf(horizonWeeks)];
  const { volumeByCommodity = {} } = tool.inputs;

  const saveVolume = (commodityCode, volume) =>
    tool.updateInputs({
      volumeByCommodity: { ...volumeByCommodity, [commodityCode]: volume },
    });

  const renderResult = ({ result, commodity, isStale }) => {
    const isDimmed = isStale || shockInput.hasPendingValue;
    return (
      <>
        {shockInput.error && (
          <Notice
            message={t('shock.lastValid', {
              shock: formatShockPercent(result.shockPct),
            })}
          />
        )}
        <ResultSection isStale={isDimmed}>
          <PathCard result={result} commodity={commodity} />
          <SensitivityCard result={result} commodity={commodity} />
          <HorizonSelector
            horizons={availableWeeks}
            value={horizonWeeks}
            onChange={setHorizonWeeks}
          />
          <DriverComparisonCard result={result} horizon={horizon} />
        </ResultSection>
        <CostImpactCard
          key={commodity.code}
          result={result}
          commodity={commodity}
          horizon={horizon}
          isStale={isDimmed}
          volume={volumeByCommodity[commodity.code]}
          onVolumeChange={volume => saveVolume(commodity.code, volume)}
          {...costCardProps}
        />
      </>
    );
  };

  return <ToolQueryView query={query}>{renderResult}</ToolQueryView>;
};

export default ReactionResult;
