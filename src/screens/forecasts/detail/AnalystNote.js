import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { radii, spacing, useThemedStyles } from '../../../theme';

const AnalystNote = ({ text }) => {
  const { t } = useTranslation('forecasts');
  const styles = useThemedStyles(createStyles);
  return text ? (
    <View style={styles.note}>
      <AppText variant="caption" color="textSecondary">
        {t('revision.analystNote')}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  ) : null;
};

export default AnalystNote;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    note: {
      gap: 2,
      padding: spacing.md,
      borderRadius: radii.field,
      backgroundColor: colors.tint,
    },
  });
