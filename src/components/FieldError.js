import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

const FieldError = ({ message, style }) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle-outline" size={18} color="down" />
      <AppText variant="subtitle" color="down" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

export default FieldError;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
