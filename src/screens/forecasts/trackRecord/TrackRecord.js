import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Disclaimer from '../../../components/Disclaimer';
import OfflineBanner from '../../../components/OfflineBanner';
import SectionLabel from '../../../components/SectionLabel';
import StateView from '../../../components/StateView';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing } from '../../../theme';
import CardCell from '../../../components/CardCell';
import HorizonSelector from '../../../components/HorizonSelector';
import { useHorizon } from '../../../hooks/useHorizon';
import AccuracySummary from './AccuracySummary';
import {
  describeScope,
  getHorizonAccuracy,
  hasOutcomes,
} from './horizonAccuracy';
import OutcomeChart from './OutcomeChart';
import OutcomeRow from './OutcomeRow';

const TrackRecord = ({ query, accuracy, commodity }) => {
  const { t } = useTranslation('forecasts', { keyPrefix: 'trackRecord' });
  const refreshControl = useRefreshControl(query.refetch);
  const horizons = accuracy.horizons.map(({ horizonWeeks }) => horizonWeeks);
  const [selectedWeeks, setSelectedWeeks] = useHorizon(horizons);
  const horizon = getHorizonAccuracy(accuracy, selectedWeeks);
  const { outcomes } = horizon;

  if (!hasOutcomes(accuracy)) {
    return (
      <StateView
        icon="bullseye-arrow"
        title={t('empty.title')}
        message={t('empty.message')}
        refreshControl={refreshControl}
      />
    );
  }

  return (
    <FlatList
      testID="track-record"
      data={[...outcomes].reverse()}
      keyExtractor={({ forecastId }) => forecastId}
      renderItem={({ item, index }) => (
        <CardCell index={index} count={outcomes.length}>
          <OutcomeRow outcome={item} decimals={commodity.priceDecimals} />
        </CardCell>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner query={query} />
          <HorizonSelector
            horizons={horizons}
            value={selectedWeeks}
            onChange={setSelectedWeeks}
          />
          <Card title={t('summaryTitle')} trailing={describeScope(horizon)}>
            <AccuracySummary accuracy={accuracy} horizon={horizon} isDetailed />
          </Card>
          {outcomes.length > 0 && (
            <>
              <Card title={t('chartTitle')}>
                <OutcomeChart commodity={commodity} horizon={horizon} />
              </Card>
              <SectionLabel trailing={t('listColumns')}>
                {t('listTitle')}
              </SectionLabel>
            </>
          )}
        </View>
      }
      ListFooterComponent={<Disclaimer style={styles.footer} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
};

export default TrackRecord;

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.sm },
  footer: { marginTop: spacing.md },
});
