import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { sizes, spacing } from '../theme';

/** A secondary action that aligns with the text around it. */
const TextLink = ({ icon, label, ...touchableProps }) => (
  <Touchable aria-label={label} style={styles.link} {...touchableProps}>
    <Icon name={icon} size={17} color="primary" />
    <AppText variant="label" color="primary" style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

export default TextLink;

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
