import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import FieldError from '../../../components/FieldError';
import { formatNumber } from '../../../format';
import { spacing } from '../../../theme';
import { MAX_QUESTION_LENGTH } from './questionLength';

const MIN_VISIBLE_LENGTH = 0.9 * MAX_QUESTION_LENGTH;

const LengthCounter = ({ length }) => {
  const { t } = useTranslation('assistant');
  if (length < MIN_VISIBLE_LENGTH) {
    return null;
  }

  const isTooLong = length > MAX_QUESTION_LENGTH;
  return (
    <View style={styles.row}>
      <View style={styles.error}>
        {isTooLong && <FieldError message={t('composer.tooLong')} />}
      </View>
      <AppText
        variant="caption"
        color={isTooLong ? 'down' : 'textSecondary'}
        tabular
      >
        {t('composer.length', {
          length: formatNumber(length),
          maxLength: formatNumber(MAX_QUESTION_LENGTH),
        })}
      </AppText>
    </View>
  );
};

export default LengthCounter;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  error: { flex: 1 },
});
