import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useTimingValue } from '../hooks/useTimingValue';
import { radii, useThemedStyles } from '../theme';

/** Shows `progress`, from 0 to 1, along the lower edge of a `ScreenHeader`. */
const HeaderProgressBar = ({ progress }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const scaleX = useTimingValue(progress, { initialValue: 0 });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
};

export default HeaderProgressBar;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      position: 'absolute',
      left: radii.header,
      right: radii.header,
      bottom: 5,
      height: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.headerControl,
      overflow: 'hidden',
    },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.logo },
  });
