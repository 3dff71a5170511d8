import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useNotificationSetting } from '../hooks/useNotificationSetting';
import { useSetting } from '../hooks/useSetting';
import { spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';

/** Offers notifications once, before the system's permission dialog. */
const NotificationPrompt = ({ style }) => {
  const { t } = useTranslation('notifications');
  const isLargeText = useIsLargeText();
  const { canRequestPermission, setEnabled } = useNotificationSetting();
  const [isDismissed, setIsDismissed] = useSetting(
    'isNotificationPromptDismissed',
  );
  if (!canRequestPermission || isDismissed) {
    return null;
  }
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.summary}>
        {!isLargeText && <IconTile icon="bell-ring-outline" />}
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {t('prompt.title')}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t('prompt.message')}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('prompt.decline')}
          variant="secondary"
          onPress={() => setIsDismissed(true)}
          style={styles.action}
        />
        <Button
          label={t('prompt.accept')}
          onPress={() => setEnabled(true)}
          style={styles.action}
        />
      </View>
    </Card>
  );
};

export default NotificationPrompt;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
