import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import IconTile from '../../../components/IconTile';
import { spacing } from '../../../theme';
import FanIllustration from './FanIllustration';

const TOPICS = [
  { id: 'history' },
  { id: 'median' },
  { id: 'innerBand' },
  { id: 'outerBand' },
  { id: 'drivers', icon: 'swap-horizontal' },
  { id: 'budget', icon: 'target' },
  { id: 'crosshair', icon: 'gesture-swipe-horizontal' },
];
const TILE_SIZE = 52;

const ChartGuideSheet = sheetProps => {
  const { t } = useTranslation('forecasts');
  return (
    <BottomSheet title={t('guide.title')} {...sheetProps}>
      {TOPICS.map(({ id, icon }) => (
        <View key={id} accessible style={styles.topic}>
          <IconTile icon={icon} size={TILE_SIZE}>
            <FanIllustration emphasizedPart={id} />
          </IconTile>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`guide.${id}.title`)}</AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {t(`guide.${id}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
};

export default ChartGuideSheet;

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
