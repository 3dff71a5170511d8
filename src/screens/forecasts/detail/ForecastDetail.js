import { useIsFocused } from '@react-navigation/native';
import { cloneElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import DriverBars from '../../../components/charts/DriverBars';
import Disclaimer from '../../../components/Disclaimer';
import OfflineBanner from '../../../components/OfflineBanner';
import { useMarkForecastRead } from '../../../hooks/useReadState';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useListBudgetsQuery } from '../../../store/endpoints/budgets';
import { spacing } from '../../../theme';
import { useHorizon } from '../../../hooks/useHorizon';
import BudgetCard from './BudgetCard';
import FanChartCard from './FanChartCard';
import ForecastHeader from './ForecastHeader';
import ForecastStatusNotice from './ForecastStatusNotice';
import LatestNews from './LatestNews';
import OutcomesCard from './OutcomesCard';
import RevisionCard from './RevisionCard';
import ToolTiles from './ToolTiles';
import TrackRecordCard from './TrackRecordCard';
import UpcomingDates from './UpcomingDates';
import { useCollapsingHeader } from './useCollapsingHeader';

const ForecastDetail = ({ query, commodity, forecast }) => {
  const { t } = useTranslation('forecasts');
  const header = useCollapsingHeader();
  const refreshControl = cloneElement(useRefreshControl(query.refetch), {
    progressViewOffset: header.expandedHeight,
  });
  const [horizonWeeks, setHorizonWeeks] = useHorizon(forecast.horizons);
  const [showsPreviousMedian, setShowsPreviousMedian] = useState(false);
  const budgetsQuery = useListBudgetsQuery();
  const budgetCardY = useRef(0);
  useMarkForecastRead(useIsFocused() ? forecast : undefined);

  const budget = budgetsQuery.data?.items.find(
    ({ commodityCode }) => commodityCode === commodity.code,
  );
  const contentTop = header.expandedHeight + spacing.md;

  const handlePreviousMedianChange = isShown => {
    setShowsPreviousMedian(isShown);
    if (isShown) {
      header.scrollToContent(contentTop);
    }
  };

  return (
    <>
      <ForecastHeader
        header={header}
        commodity={commodity}
        forecast={forecast}
      />
      <Animated.ScrollView
        ref={header.scrollRef}
        testID="forecast-detail"
        onScroll={header.onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingTop: contentTop }]}
      >
        <OfflineBanner query={query} />
        <ForecastStatusNotice forecast={forecast} />
        <FanChartCard
          commodity={commodity}
          forecast={forecast}
          horizonWeeks={horizonWeeks}
          onHorizonChange={setHorizonWeeks}
          budgetPrice={forecast.isSuperseded ? undefined : budget?.price}
          showsPreviousMedian={showsPreviousMedian}
        />
        {forecast.isSuperseded && (
          <OutcomesCard commodity={commodity} forecastId={forecast.id} />
        )}
        {forecast.drivers.length > 0 && (
          <Card title={t('detail.drivers')}>
            <DriverBars drivers={forecast.drivers} />
          </Card>
        )}
        <RevisionCard
          commodity={commodity}
          forecast={forecast}
          showsPreviousMedian={showsPreviousMedian}
          onPreviousMedianChange={handlePreviousMedianChange}
        />
        {!forecast.isSuperseded && (
          <>
            <BudgetCard
              query={budgetsQuery}
              budget={budget}
              commodity={commodity}
              forecast={forecast}
              horizonWeeks={horizonWeeks}
              onLayout={({ nativeEvent }) => {
                budgetCardY.current = nativeEvent.layout.y;
              }}
              onFocus={() => header.scrollToContent(budgetCardY.current)}
            />
            <TrackRecordCard
              commodityCode={commodity.code}
              horizonWeeks={horizonWeeks}
            />
            <ToolTiles commodityCode={commodity.code} />
            <UpcomingDates commodityCode={commodity.code} />
            <LatestNews commodityCode={commodity.code} />
          </>
        )}
        <Disclaimer />
      </Animated.ScrollView>
    </>
  );
};

export default ForecastDetail;

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
