import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ERROR_KIND } from '../../api/ApiError';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import AuthScrollView from './AuthScrollView';
import BrandHeader from './BrandHeader';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import { signInSchema } from './schemas';
import SubmitButton from './SubmitButton';
import { useAuthForm } from './useAuthForm';

/** `route.params.savedEmail` is the account whose password was just saved. */
const SignInScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const { expiredEmail, signIn } = useSession();
  const savedEmail = route.params?.savedEmail;
  const passwordRef = useRef(null);
  const form = useAuthForm({
    schema: signInSchema,
    initialValues: { email: savedEmail ?? expiredEmail ?? '', password: '' },
    onSubmit: signIn,
  });
  const areCredentialsWrong =
    form.submitError?.kind === ERROR_KIND.unauthenticated;
  const { email } = form.values;

  return (
    <Screen>
      <BrandHeader />
      <AuthScrollView>
        <AppText role="heading" variant="metric">
          {t('signIn.title')}
        </AppText>
        {savedEmail && (
          <Notice tone="success" message={t('signIn.passwordSaved')} />
        )}
        {expiredEmail && !savedEmail && (
          <Notice
            tone="warning"
            icon="clock-outline"
            message={t('signIn.sessionExpired')}
          />
        )}
        <EmailField
          {...form.getFieldProps('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <PasswordField
          {...form.getFieldProps(
            'password',
            areCredentialsWrong && t('signIn.wrongCredentials'),
          )}
          ref={passwordRef}
          label={t('fields.password')}
          autoComplete="current-password"
          onSubmitEditing={form.submitForm}
        />
        <View>
          <SubmitButton
            form={form}
            label={t('signIn.submit')}
            isErrorInField={areCredentialsWrong}
          />
          <Button
            variant="text"
            label={t('signIn.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email })}
          />
        </View>
        <View style={styles.footer}>
          <AppText variant="subtitle" color="textSecondary" align="center">
            {t('signIn.accountNote')}
          </AppText>
          <Button
            variant="text"
            label={t('signIn.invitation')}
            onPress={() => navigation.navigate('SetPassword', { email })}
          />
        </View>
      </AuthScrollView>
    </Screen>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
});
