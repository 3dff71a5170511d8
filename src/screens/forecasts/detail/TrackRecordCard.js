import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import { useGetForecastAccuracyQuery } from '../../../store/endpoints/forecasts';
import { spacing } from '../../../theme';
import AccuracySummary from '../trackRecord/AccuracySummary';
import {
  describeScope,
  getHorizonAccuracy,
  hasOutcomes,
} from '../trackRecord/horizonAccuracy';
import CardQueryView from './CardQueryView';

const SKELETON_HEIGHT = 130;

const TrackRecordCard = ({ commodityCode, horizonWeeks }) => {
  const { t } = useTranslation('forecasts');
  const navigation = useNavigation();
  const query = useGetForecastAccuracyQuery(commodityCode);
  const horizon =
    query.currentData && getHorizonAccuracy(query.currentData, horizonWeeks);

  return (
    <Card
      title={t('trackRecord.title')}
      trailing={horizon && describeScope(horizon)}
    >
      <CardQueryView query={query} skeletonHeight={SKELETON_HEIGHT}>
        {accuracy => (
          <>
            <AccuracySummary accuracy={accuracy} horizon={horizon} />
            {hasOutcomes(accuracy) && (
              <>
                <Divider style={styles.divider} />
                <ListRow
                  title={t('trackRecord.open')}
                  onPress={() =>
                    navigation.navigate('TrackRecord', { commodityCode })
                  }
                  style={styles.lastRow}
                />
              </>
            )}
          </>
        )}
      </CardQueryView>
    </Card>
  );
};

export default TrackRecordCard;

const styles = StyleSheet.create({
  divider: { marginTop: spacing.md },
  lastRow: { marginBottom: -14 },
});
