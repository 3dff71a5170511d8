import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useRequestPasswordResetMutation } from '../../store/endpoints/account';
import AuthScrollView from './AuthScrollView';
import EmailField from './EmailField';
import FormIntroduction from './FormIntroduction';
import { forgotPasswordSchema } from './schemas';
import SubmitButton from './SubmitButton';
import { useAuthForm } from './useAuthForm';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth', { keyPrefix: 'forgotPassword' });
  const [requestCode] = useRequestPasswordResetMutation();
  const form = useAuthForm({
    schema: forgotPasswordSchema,
    initialValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestCode({ email }).unwrap();
      navigation.navigate('SetPassword', { email, isCodeSent: true });
    },
  });

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <AuthScrollView>
        <FormIntroduction heading={t('heading')} message={t('message')} />
        <EmailField
          {...form.getFieldProps('email')}
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton form={form} label={t('submit')} />
        <Button
          variant="text"
          label={t('haveCode')}
          onPress={() =>
            navigation.navigate('SetPassword', { email: form.values.email })
          }
        />
      </AuthScrollView>
    </Screen>
  );
};

export default ForgotPasswordScreen;
