import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getToneColors, radii, sizes, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = {
  info: { colorTone: 'neutral', defaultIcon: 'information-outline' },
  success: { colorTone: 'up', defaultIcon: 'check-circle-outline' },
  warning: { colorTone: 'accent', defaultIcon: 'alert-outline' },
  error: { colorTone: 'down', defaultIcon: 'alert-circle-outline' },
};

/** An inline message with an optional action. Screen readers announce an error. */
const Notice = ({
  message,
  tone = 'info',
  icon,
  actionLabel,
  onAction,
  style,
}) => {
  const { colorTone, defaultIcon } = TONES[tone];
  const { foreground, background } = getToneColors(
    useTheme().colors,
    colorTone,
  );
  const isError = tone === 'error';
  useAnnouncement(isError && message);

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: background, borderColor: foreground },
        style,
      ]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={foreground} />
      <AppText
        role={isError ? 'alert' : undefined}
        variant="label"
        color={foreground}
        style={styles.message}
      >
        {message}
      </AppText>
      {onAction && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <AppText
            variant="label"
            color={foreground}
            align="right"
            style={styles.actionLabel}
          >
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 14,
    borderRadius: radii.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
