import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import ResultSection from '../../components/tools/ResultSection';
import ToolBody from '../../components/tools/ToolBody';
import ToolQueryView from '../../components/tools/ToolQueryView';
import ToolScreen from '../../components/tools/ToolScreen';
import { useTool } from '../../components/tools/useTool';
import { useComputeSeasonalQuery } from '../../store/endpoints/tools';
import CurveCard from './CurveCard';
import InsufficientHistoryView from './InsufficientHistoryView';
import MonthsCard from './MonthsCard';
import { DEFAULT_YEAR_COUNT } from './yearLimits';
import YearsControl from './YearsControl';

const METHOD_ICONS = {
  index: 'ray-start-arrow',
  average: 'chart-bell-curve',
  gaps: 'calendar-remove-outline',
  pattern: 'swap-vertical',
  months: 'calendar-month-outline',
};

const formatYearRange = ({ includedYears }) =>
  `${Math.min(...includedYears)}–${Math.max(...includedYears)}`;

const SeasonalAnalysisScreen = () => {
  const tool = useTool({
    entitlement: 'seasonal',
    preferenceName: 'seasonalInputs',
  });
  const {
    years: yearCount = DEFAULT_YEAR_COUNT,
    showsPrices = false,
    showsTrend = false,
  } = tool.inputs;
  const [draggedYearCount, setDraggedYearCount] = useState(null);
  const sliderYearCount = draggedYearCount ?? yearCount;
  const query = useComputeSeasonalQuery(
    tool.canRequest
      ? { commodityCode: tool.commodity.code, years: yearCount }
      : skipToken,
  );
  const hasResult = tool.canRequest && query.data && !query.error;
  const setYearCount = years => tool.updateInputs({ years });

  return (
    <ToolScreen
      tool={tool}
      namespace="seasonal"
      subtitle={hasResult && formatYearRange(query.data)}
      methodIcons={METHOD_ICONS}
    >
      <ToolBody
        tool={tool}
        controls={
          <YearsControl
            yearCount={sliderYearCount}
            disabled={tool.isOffline}
            onDrag={setDraggedYearCount}
            onChange={setYearCount}
          />
        }
      >
        {query.error?.code === 'insufficient_history' ? (
          <InsufficientHistoryView
            commodity={tool.commodity}
            yearCount={yearCount}
            onYearCountChange={setYearCount}
          />
        ) : (
          <ToolQueryView query={query}>
            {({ result, commodity, isStale }) => (
              <ResultSection isStale={isStale || sliderYearCount !== yearCount}>
                <CurveCard
                  result={result}
                  commodity={commodity}
                  prefersPrices={showsPrices}
                  showsTrend={showsTrend}
                  onOptionsChange={tool.updateInputs}
                />
                <MonthsCard months={result.months} />
              </ResultSection>
            )}
          </ToolQueryView>
        )}
      </ToolBody>
    </ToolScreen>
  );
};

export default SeasonalAnalysisScreen;
