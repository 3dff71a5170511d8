import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import { useServices } from '../../../services/ServicesContext';
import { createQuantileCsv } from './quantileTable';

const ShareCsvButton = ({ commodity, forecast }) => {
  const { t } = useTranslation('forecasts');
  const { files, share, locale, crashReporter } = useServices();
  const [status, setStatus] = useState('idle');

  const shareCsv = async () => {
    const path = `forecasts/Sheaf ${commodity.code} forecast ${forecast.asOfDate}.csv`;
    setStatus('sharing');
    try {
      await files.writeText(
        path,
        createQuantileCsv({
          commodity,
          forecast,
          decimalSeparator: locale.decimalSeparator,
        }),
      );
      await share.shareFile({
        path,
        mimeType: 'text/csv',
        title: t('quantiles.csv.title', { name: commodity.name }),
      });
      setStatus('idle');
    } catch (error) {
      crashReporter.captureError(error);
      setStatus('failed');
    }
  };

  return (
    <>
      {status === 'failed' && (
        <FieldError message={t('quantiles.shareFailed')} />
      )}
      <Button
        icon="share-variant-outline"
        label={t('quantiles.share')}
        isLoading={status === 'sharing'}
        onPress={shareCsv}
      />
    </>
  );
};

export default ShareCsvButton;
