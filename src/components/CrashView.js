import { useTranslation } from 'react-i18next';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import StateView from './StateView';

const CrashView = ({ onRestart }) => {
  const { t } = useTranslation('lock');
  return (
    <Screen>
      <ScreenHeader title={t('common:appName')} />
      <StateView
        icon="alert-circle-outline"
        tone="down"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.restart')}
        actionIcon="restart"
        onAction={onRestart}
      />
    </Screen>
  );
};

export default CrashView;
