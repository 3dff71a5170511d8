import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextField from '../../components/TextField';
import { useSession } from '../../hooks/useSession';
import { useConfirmPasswordResetMutation } from '../../store/endpoints/account';
import AuthScrollView from './AuthScrollView';
import EmailField from './EmailField';
import FormIntroduction from './FormIntroduction';
import PasswordField from './PasswordField';
import ResendCodeButton from './ResendCodeButton';
import { MIN_PASSWORD_LENGTH, setPasswordSchema } from './schemas';
import SubmitButton from './SubmitButton';
import { useAuthForm } from './useAuthForm';

/** Sets a password with a reset or invitation code, then signs in with it. */
const SetPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');
  const { signIn } = useSession();
  const [savePassword] = useConfirmPasswordResetMutation();
  const codeRef = useRef(null);
  const passwordRef = useRef(null);
  const form = useAuthForm({
    schema: setPasswordSchema,
    initialValues: { email: route.params.email, code: '', password: '' },
    onSubmit: async ({ email, code, password }) => {
      await savePassword({ email, code, password }).unwrap();
      // The code is consumed, so a failed sign-in is retried on the sign-in screen.
      await signIn({ email, password }).catch(() =>
        navigation.popTo('SignIn', { savedEmail: email }),
      );
    },
  });
  const isCodeRejected = form.submitError?.details?.some(
    ({ field }) => field === 'code',
  );
  const introductionKey = route.params.isCodeSent
    ? 'setPassword.codeSent'
    : 'setPassword.existingCode';

  return (
    <Screen>
      <ScreenHeader title={t('setPassword.title')} onBack={navigation.goBack} />
      <AuthScrollView>
        <FormIntroduction
          heading={t(`${introductionKey}.heading`)}
          message={t(`${introductionKey}.message`)}
        />
        <EmailField
          {...form.getFieldProps('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => codeRef.current.focus()}
        />
        <TextField
          {...form.getFieldProps(
            'code',
            isCodeRejected && t('validation.codeRejected'),
          )}
          ref={codeRef}
          label={t('fields.code')}
          icon="key-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <PasswordField
          {...form.getFieldProps('password')}
          ref={passwordRef}
          label={t('fields.newPassword')}
          hint={t('fields.newPasswordHint', { count: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton
          form={form}
          label={t('setPassword.submit')}
          isErrorInField={isCodeRejected}
        />
        <ResendCodeButton form={form} />
      </AuthScrollView>
    </Screen>
  );
};

export default SetPasswordScreen;
