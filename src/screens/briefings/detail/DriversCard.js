import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DriverBars from '../../../components/charts/DriverBars';

const DriversCard = ({ section, switcher }) => {
  const { t } = useTranslation('briefings');
  const drivers = section.forecast?.drivers ?? [];
  return (
    <Card title={t('parts.drivers')} trailing={switcher}>
      {drivers.length > 0 ? (
        <DriverBars drivers={drivers} />
      ) : (
        <AppText color="textSecondary">{t('detail.noDrivers')}</AppText>
      )}
    </Card>
  );
};

export default DriversCard;
