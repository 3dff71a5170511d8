import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCurrentUser } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { refetchQuery } from '../../store/refreshContent';
import { spacing } from '../../theme';

const NoAccessScreen = () => {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const confirmSignOut = useConfirmSignOut();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isChecking, setIsChecking] = useState(false);

  // The root navigator replaces this screen as soon as an entitlement arrives.
  const checkAccess = async () => {
    setIsChecking(true);
    const { error } = await dispatch(refetchQuery('getCurrentUser'));
    setIsChecking(false);
    showToast(
      error
        ? { tone: 'error', message: getErrorMessage(error) }
        : { tone: 'info', message: t('noAccess.unchanged') },
    );
  };

  return (
    <Screen>
      <ScreenHeader title={t('common:appName')} subtitle={user.email} />
      <StateView
        icon="account-lock-outline"
        title={t('noAccess.title')}
        message={t('noAccess.message')}
      />
      <View style={[styles.actions, { marginBottom: insets.bottom }]}>
        <Button
          icon="refresh"
          label={t('noAccess.checkAgain')}
          isLoading={isChecking}
          onPress={checkAccess}
        />
        <Button
          variant="destructiveTint"
          label={t('common:actions.signOut')}
          onPress={confirmSignOut}
        />
      </View>
    </Screen>
  );
};

export default NoAccessScreen;

const styles = StyleSheet.create({
  actions: { gap: spacing.md, padding: spacing.lg },
});
