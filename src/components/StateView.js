import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/**
 * Fills its parent with an empty or error state, and scrolls if it overflows.
 * Inside a list, set `scrollEnabled` to false, or it can take the pull to refresh.
 */
const StateView = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
  ...scrollViewProps
}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  >
    <IconTile icon={icon} tone={tone} size={72} style={styles.tile} />
    <AppText role="heading" variant="cardTitle" align="center">
      {title}
    </AppText>
    {message ? (
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
    ) : null}
    {onAction && (
      <Button
        label={actionLabel}
        icon={actionIcon}
        onPress={() => onAction()}
        style={styles.action}
      />
    )}
    {children}
  </ScrollView>
);

export default StateView;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  tile: { marginBottom: spacing.xs },
  message: { maxWidth: 310 },
  action: { marginTop: spacing.sm },
});
