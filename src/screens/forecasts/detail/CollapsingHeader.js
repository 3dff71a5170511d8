import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import HeaderSurface from '../../../components/HeaderSurface';
import IconButton from '../../../components/IconButton';
import { sizes, spacing } from '../../../theme';
import HeaderText from './HeaderText';

const HORIZONTAL_PADDING = 20;

/**
 * A header above a scroll view. On scrolling, `subtitle` and `children` give way
 * to `collapsedSubtitle`. `header` is the result of `useCollapsingHeader`.
 */
const CollapsingHeader = ({
  header,
  title,
  subtitle,
  collapsedSubtitle,
  onBack,
  action,
  children,
}) => {
  const { t } = useTranslation();
  const { progress, paddingTop, collapsedHeight, expandedHeight } = header;
  const interpolateProgress = (inputRange, outputRange) =>
    progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const transform = [
    {
      translateY: interpolateProgress(
        [0, 1],
        [0, collapsedHeight - expandedHeight],
      ),
    },
  ];

  return (
    <>
      <Animated.View style={[styles.layer, styles.passive, { transform }]}>
        <HeaderSurface style={{ height: expandedHeight }} />
      </Animated.View>
      <View
        style={[
          styles.layer,
          styles.bar,
          { paddingTop, height: collapsedHeight },
        ]}
      >
        <IconButton
          icon="chevron-left"
          label={t('actions.back')}
          onPress={() => onBack()}
        />
        {action}
      </View>
      <View
        onLayout={header.onHeaderLayout}
        style={[styles.layer, styles.passive, styles.content, { paddingTop }]}
      >
        <View style={styles.titles}>
          <HeaderText
            role="heading"
            variant="headerTitle"
            color="onHeader"
            align="center"
            numberOfLines={1}
          >
            {title}
          </HeaderText>
          <View>
            <Animated.View
              style={{ opacity: interpolateProgress([0, 0.3], [1, 0]) }}
            >
              <HeaderText align="center">{subtitle}</HeaderText>
            </Animated.View>
            <Animated.View
              aria-hidden
              style={[
                styles.layer,
                { opacity: interpolateProgress([0.6, 1], [0, 1]) },
              ]}
            >
              <HeaderText align="center" numberOfLines={1}>
                {collapsedSubtitle}
              </HeaderText>
            </Animated.View>
          </View>
        </View>
        <Animated.View
          style={{
            transform,
            opacity: interpolateProgress([0.1, 0.6], [1, 0]),
          }}
        >
          {children}
        </Animated.View>
      </View>
    </>
  );
};

export default CollapsingHeader;

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  // Drags on these layers reach the scroll view below.
  passive: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingBottom: spacing.lg,
  },
  titles: {
    minHeight: sizes.touchTarget,
    marginHorizontal: sizes.touchTarget + spacing.sm,
  },
});
