import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { spacing } from '../../theme';

/** Submits `form`, and shows its submit error unless a field already does. */
const SubmitButton = ({ form, label, isErrorInField = false }) => {
  const getErrorMessage = useErrorMessage();
  return (
    <View style={styles.container}>
      {form.submitError && !isErrorInField && (
        <Notice tone="error" message={getErrorMessage(form.submitError)} />
      )}
      <Button
        label={label}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
};

export default SubmitButton;

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: spacing.sm },
});
