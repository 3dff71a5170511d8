import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { spacing } from '../../theme';

const FormIntroduction = ({ heading, message }) => (
  <View style={styles.container}>
    <AppText role="heading" variant="metric">
      {heading}
    </AppText>
    <AppText color="textSecondary">{message}</AppText>
  </View>
);

export default FormIntroduction;

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginBottom: spacing.xs },
});
