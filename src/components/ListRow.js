import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row with `onPress` ends in a chevron, unless `trailing` replaces it. */
const ListRow = ({
  icon,
  iconTone,
  title,
  subtitle,
  trailing,
  style,
  ...containerProps
}) => {
  // Large text needs the width of the decorative icon.
  const isLargeText = useIsLargeText();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container accessible style={[styles.row, style]} {...containerProps}>
      {icon && !isLargeText && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && isPressable ? (
        <Icon name="chevron-right" />
      ) : (
        trailing
      )}
    </Container>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
    // The subtitle of a disabled row gives the reason, so it keeps its contrast.
    opacity: 1,
  },
  texts: { flex: 1, gap: 1 },
});
