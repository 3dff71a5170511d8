import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useThemedStyles } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import OverlayTitle from './OverlayTitle';

const Dialog = ({ options, progress, onAnswer }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    icon = 'help-circle-outline',
    isDestructive = false,
  } = options;
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.94, 1],
  });

  return (
    <View
      style={[
        styles.container,
        { marginTop: insets.top, marginBottom: insets.bottom },
      ]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={[styles.dialog, { opacity: progress, transform: [{ scale }] }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <IconTile
            icon={icon}
            tone={isDestructive ? 'down' : 'primary'}
            size={60}
            style={styles.icon}
          />
          <OverlayTitle align="center">{title}</OverlayTitle>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => onAnswer(false)}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
};

export default Dialog;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: {
      flex: 1,
      padding: spacing.xl,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    dialog: {
      width: '100%',
      maxWidth: 340,
      flexShrink: 1,
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderRadius: radii.header,
      borderWidth: 1,
      borderColor: colors.border,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    icon: {
      alignSelf: 'center',
      marginBottom: spacing.xs,
      borderRadius: radii.pill,
    },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      marginTop: spacing.md,
      gap: spacing.md,
    },
    button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
  });
