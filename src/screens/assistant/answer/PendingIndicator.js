import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  StyleSheet,
  useAnimatedValue,
  View,
} from 'react-native';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { radii, typography, useThemedStyles } from '../../../theme';

const CYCLE_DURATION_MS = 1100;
const PHASES = [0, 0.25, 0.5, 0.75, 1];
const DOT_PEAK_PHASES = PHASES.slice(1, -1);

/** Three dots that brighten in turn until the first text arrives. */
const PendingIndicator = () => {
  const { t } = useTranslation('assistant');
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedValue(0);

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const getOpacity = peakPhase =>
    progress.interpolate({
      inputRange: PHASES,
      outputRange: PHASES.map(phase => (phase === peakPhase ? 1 : 0.35)),
    });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('answer.pending')}
      style={styles.row}
    >
      {DOT_PEAK_PHASES.map(phase => (
        <Animated.View
          key={phase}
          style={[styles.dot, { opacity: getOpacity(phase) }]}
        />
      ))}
    </View>
  );
};

export default PendingIndicator;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      height: typography.body.lineHeight,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
    },
    dot: {
      width: 8,
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
