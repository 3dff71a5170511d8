import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import HeaderGradient from '../../components/HeaderGradient';
import Logo from '../../components/Logo';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';

const LockScreen = ({ outcome, onUnlock }) => {
  const { t } = useTranslation('lock');
  const { privacyScreen } = useServices();
  const insets = useSafeAreaInsets();
  const confirmSignOut = useConfirmSignOut();
  const message =
    (outcome === 'failed' || outcome === 'missing') && t(`outcomes.${outcome}`);

  useAnnouncement(message);
  // Back would otherwise navigate the hidden screens.
  useAndroidBack(true, BackHandler.exitApp);
  useEffect(() => {
    Keyboard.dismiss();
    privacyScreen.dismissShareSheet();
  }, [privacyScreen]);

  return (
    <HeaderGradient
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Logo size={112} />
        <AppText
          role="heading"
          variant="metric"
          color="onHeader"
          align="center"
        >
          {t('title')}
        </AppText>
        {message ? (
          <AppText
            role="alert"
            color="onHeaderSecondary"
            align="center"
            style={styles.message}
          >
            {message}
          </AppText>
        ) : null}
        <View style={styles.actions}>
          {outcome !== 'missing' && (
            <Button
              label={t('unlock')}
              icon="fingerprint"
              variant="onHeader"
              onPress={onUnlock}
            />
          )}
          <Button
            label={t('common:actions.signOut')}
            variant={outcome === 'missing' ? 'onHeader' : 'textOnHeader'}
            onPress={() => confirmSignOut()}
          />
        </View>
      </ScrollView>
    </HeaderGradient>
  );
};

export default LockScreen;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  message: { maxWidth: 300 },
  actions: { minWidth: 220, gap: spacing.xs, marginTop: spacing.md },
});
