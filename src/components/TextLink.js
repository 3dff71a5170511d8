import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { sizes } from '../theme';

/** A secondary action that aligns with the text around it. */
const TextLink = ({ icon, label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.link}>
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
    gap: 6,
  },
  label: { flexShrink: 1 },
});
