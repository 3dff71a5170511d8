import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';

/** A headline figure with its explanation. */
const Metric = ({ value, caption }) => (
  <View accessible style={styles.metric}>
    <AppText variant="metric">{value}</AppText>
    <AppText variant="caption" color="textSecondary">
      {caption}
    </AppText>
  </View>
);

export default Metric;

const styles = StyleSheet.create({
  metric: { gap: 1 },
});
