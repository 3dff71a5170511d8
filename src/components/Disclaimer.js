import { useTranslation } from 'react-i18next';

import AppText from './AppText';

const Disclaimer = textProps => {
  const { t } = useTranslation();
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      {...textProps}
    >
      {t('disclaimer')}
    </AppText>
  );
};

export default Disclaimer;
