import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import HeaderProgressBar from '../../../components/HeaderProgressBar';
import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import { formatPercent } from '../../../format';
import { formatWeekDates, formatWeekTitle } from '../weekLabels';
import { useSharePdf } from './useSharePdf';

/** `briefing` is absent while it loads, and if it is unavailable. */
const BriefingHeader = ({ briefing }) => {
  const { t } = useTranslation('briefings');
  const navigation = useNavigation();
  const { progress, sharePdf } = useSharePdf(briefing);

  if (!briefing) {
    return (
      <ScreenHeader title={t('detail.title')} onBack={navigation.goBack} />
    );
  }

  const isPreparing = progress !== null;
  const describeProgress = () =>
    progress === 0
      ? t('share.preparing')
      : t('share.downloading', {
          percent: formatPercent(progress * 100, {
            decimals: 0,
            signed: false,
          }),
        });

  return (
    <ScreenHeader
      title={formatWeekTitle(briefing)}
      subtitle={isPreparing ? describeProgress() : formatWeekDates(briefing)}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="share-variant-outline"
          label={t('share.action')}
          isLoading={isPreparing}
          onPress={sharePdf}
        />
      }
    >
      {isPreparing && <HeaderProgressBar progress={progress} />}
    </ScreenHeader>
  );
};

export default BriefingHeader;
