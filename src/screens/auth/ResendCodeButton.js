import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../hooks/useToast';
import { useRequestPasswordResetMutation } from '../../store/endpoints/account';
import { forgotPasswordSchema } from './schemas';

/** Requests another code for the email in `form`. */
const ResendCodeButton = ({ form }) => {
  const { t } = useTranslation('auth', { keyPrefix: 'setPassword' });
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [requestCode, { isLoading }] = useRequestPasswordResetMutation();

  const resendCode = async () => {
    const { success, data } = forgotPasswordSchema.safeParse(form.values);
    if (!success) {
      form.setFieldTouched('email');
      return;
    }
    const { error } = await requestCode(data);
    showToast(
      error
        ? { tone: 'error', message: getErrorMessage(error) }
        : { tone: 'success', message: t('resent') },
    );
  };

  return (
    <Button
      variant="text"
      label={t('resend')}
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
};

export default ResendCodeButton;
