import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChangePill from '../../../components/ChangePill';
import {
  formatPrice,
  formatPriceUnit,
  formatRecentDate,
} from '../../../format';
import { maxFontScales, spacing } from '../../../theme';
import CollapsingHeader from './CollapsingHeader';
import FavouriteButton from './FavouriteButton';
import HeaderText from './HeaderText';

const ForecastHeader = ({ header, commodity, forecast }) => {
  const { t } = useTranslation('forecasts');
  const navigation = useNavigation();
  const price = formatPrice(forecast.lastPrice, commodity.priceDecimals);
  const unit = formatPriceUnit(commodity);

  return (
    <CollapsingHeader
      header={header}
      title={commodity.name}
      subtitle={commodity.benchmark}
      collapsedSubtitle={
        forecast.isSuperseded
          ? t('superseded.subtitle', {
              date: formatRecentDate(forecast.asOfDate),
            })
          : `${price} ${unit}`
      }
      onBack={navigation.goBack}
      action={
        !forecast.isSuperseded && (
          <FavouriteButton commodityCode={commodity.code} />
        )
      }
    >
      <View style={styles.summary}>
        <View accessible style={styles.lastPrice}>
          <HeaderText>
            {t(
              forecast.isSuperseded ? 'superseded.price' : 'detail.lastPrice',
              {
                date: formatRecentDate(forecast.lastPriceDate),
              },
            )}
          </HeaderText>
          <View style={styles.priceLine}>
            <HeaderText variant="price" color="onHeader" tabular>
              {price}
            </HeaderText>
            <HeaderText>{unit}</HeaderText>
          </View>
        </View>
        <View accessible style={styles.change}>
          <HeaderText align="right">{t('detail.pathChange')}</HeaderText>
          <ChangePill
            value={forecast.pathChangePct}
            maxFontSizeMultiplier={maxFontScales.header}
          />
        </View>
      </View>
    </CollapsingHeader>
  );
};

export default ForecastHeader;

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  lastPrice: { flex: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
  },
  change: {
    maxWidth: '42%',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
