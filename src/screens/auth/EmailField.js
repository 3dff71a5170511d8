import { useTranslation } from 'react-i18next';

import TextField from '../../components/TextField';

const EmailField = fieldProps => {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      // Password managers pair a password with a `username` field.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default EmailField;
