import { StyleSheet, View } from 'react-native';

import { getToneColors, radii, spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is neutral, primary, up, down or accent. */
const Tag = ({ label, icon, tone = 'neutral', style, ...textProps }) => {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        style={styles.label}
        {...textProps}
      >
        {label}
      </AppText>
    </View>
  );
};

export default Tag;

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
