import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { radii, sizes, spacing, useThemedStyles } from '../../../theme';

/** A compact button for the `trailing` of a card. Its touch target exceeds the pill. */
const HeadingButton = ({ label, icon, ...touchableProps }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={styles.pill}>
        <AppText variant="label" color="primary" style={styles.label}>
          {label}
        </AppText>
        <Icon name={icon} size={18} color="primary" />
      </View>
    </Touchable>
  );
};

export default HeadingButton;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: {
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      marginVertical: -6,
      paddingVertical: 6,
      justifyContent: 'center',
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      paddingVertical: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.tint,
    },
    label: { flexShrink: 1 },
  });
