import { useTranslation } from 'react-i18next';

import ToolBody from '../../components/tools/ToolBody';
import ToolScreen from '../../components/tools/ToolScreen';
import { useTool } from '../../components/tools/useTool';
import { formatRecentDate } from '../../format';
import DriverPicker from './DriverPicker';
import NoReactionView from './NoReactionView';
import ReactionResult from './ReactionResult';
import ShockControl from './ShockControl';
import { useReaction } from './useReaction';
import { useScrollToFocusedField } from './useScrollToFocusedField';
import { useShockInput } from './useShockInput';

const METHOD_ICONS = {
  shock: 'flash-outline',
  sensitivity: 'scale-unbalanced',
  lag: 'timer-sand',
  baseline: 'chart-bell-curve-cumulative',
  cost: 'cash-multiple',
};

const ReactionLabScreen = () => {
  const { t } = useTranslation('reaction');
  const tool = useTool({
    entitlement: 'reaction_lab',
    preferenceName: 'reactionInputs',
  });
  const { forecastsQuery, forecast, drivers, driverName, shockPct, query } =
    useReaction(tool);
  const shockInput = useShockInput(shockPct, value =>
    tool.updateInputs({ shockPct: value }),
  );
  const { scrollViewProps, getContainerProps } = useScrollToFocusedField();

  const controls = drivers.length > 0 && (
    <>
      <DriverPicker
        key={forecast.id}
        drivers={drivers}
        selectedName={driverName}
        disabled={tool.isOffline}
        onChange={driver => tool.updateInputs({ driver })}
      />
      {driverName && (
        <ShockControl
          input={shockInput}
          disabled={tool.isOffline}
          {...getContainerProps('shock')}
        />
      )}
    </>
  );

  return (
    <ToolScreen
      tool={tool}
      namespace="reaction"
      subtitle={
        forecast && t('subtitle', { date: formatRecentDate(forecast.asOfDate) })
      }
      methodIcons={METHOD_ICONS}
    >
      <ToolBody tool={tool} controls={controls} {...scrollViewProps}>
        {driverName ? (
          <ReactionResult
            tool={tool}
            query={query}
            shockInput={shockInput}
            costCardProps={getContainerProps('volume')}
          />
        ) : (
          <NoReactionView
            forecastsQuery={forecastsQuery}
            commodity={tool.commodity}
            hasForecast={Boolean(forecast)}
          />
        )}
      </ToolBody>
    </ToolScreen>
  );
};

export default ReactionLabScreen;
