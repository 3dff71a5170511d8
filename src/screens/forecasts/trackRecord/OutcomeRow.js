import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import { formatDate, formatPrice } from '../../../format';
import { maxFontScales } from '../../../theme';

const OutcomeRow = ({ outcome, decimals }) => {
  const { t } = useTranslation('forecasts', { keyPrefix: 'trackRecord' });
  const navigation = useNavigation();
  return (
    <ListRow
      testID="outcome-row"
      title={formatDate(outcome.asOfDate, 'medium')}
      subtitle={t('outcome', {
        median: formatPrice(outcome.p50, decimals),
        actual: formatPrice(outcome.actual, decimals),
      })}
      trailing={
        <View style={styles.trailing}>
          <Tag
            tone={outcome.isInsideP10P90 ? 'primary' : 'accent'}
            label={t(outcome.isInsideP10P90 ? 'inside' : 'outside')}
            maxFontSizeMultiplier={maxFontScales.header}
          />
          <Icon name="chevron-right" />
        </View>
      }
      onPress={() =>
        navigation.navigate('ForecastDetail', {
          forecastId: outcome.forecastId,
        })
      }
    />
  );
};

export default memo(OutcomeRow);

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
