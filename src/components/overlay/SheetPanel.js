import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useAnimatedValue,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ANIMATION_DURATION_MS,
  maxFontScales,
  radii,
  spacing,
  useThemedStyles,
} from '../../theme';
import IconButton from '../IconButton';
import OverlayTitle from './OverlayTitle';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

const useDragToDismiss = onDismiss => {
  const dragOffset = useAnimatedValue(0);
  const gesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) =>
      dragOffset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        onDismiss();
      }
      Animated.timing(dragOffset, {
        toValue: 0,
        duration: ANIMATION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    },
  });
  return { dragOffset, gesture };
};

const SheetPanel = ({ title, footer, progress, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { dragOffset, gesture } = useDragToDismiss(onClose);
  const translateY = Animated.add(
    progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
    dragOffset,
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <OverlayTitle
                maxFontSizeMultiplier={maxFontScales.header}
                style={styles.title}
              >
                {title}
              </OverlayTitle>
              <IconButton
                variant="plain"
                icon="close"
                label={t('actions.close')}
                onPress={() => onClose()}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.content, styles.footer]}>{footer}</View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

export default SheetPanel;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: {
      flex: 1,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radii.header,
      borderTopRightRadius: radii.header,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      marginTop: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 20,
      paddingRight: spacing.sm,
      paddingVertical: spacing.xs,
    },
    title: { flex: 1 },
    content: {
      gap: spacing.md,
      paddingHorizontal: 20,
      paddingBottom: spacing.lg,
    },
    footer: { paddingTop: spacing.md },
  });
