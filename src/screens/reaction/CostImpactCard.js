import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { zReactionRequest } from '../../api/generated/schemas';
import Card from '../../components/Card';
import TextField from '../../components/TextField';
import ResultSection from '../../components/tools/ResultSection';
import { formatDate, formatNumber, formatUnit } from '../../format';
import { fonts } from '../../theme';
import CostSummary from './CostSummary';
import { formatExactNumber } from './shock';
import { useNumberField } from './useNumberField';

const volumeSchema = zReactionRequest.shape.volume;
const MAX_VOLUME = volumeSchema.unwrap().maxValue;
const MAX_INPUT_LENGTH = 16;

const formatVolume = volume =>
  volume === undefined ? '' : formatExactNumber(volume);

const CostImpactCard = ({
  result,
  commodity,
  horizon,
  isStale,
  volume,
  onVolumeChange,
  onLayout,
  onFocusChange,
}) => {
  const { t } = useTranslation('reaction');
  const { inputProps, error, hasPendingText } = useNumberField({
    value: volume,
    schema: volumeSchema,
    maxMagnitude: MAX_VOLUME,
    errorMessage: t('cost.invalid', { max: formatNumber(MAX_VOLUME) }),
    formatValue: formatVolume,
    onChange: onVolumeChange,
  });

  const handleBlur = () => {
    onFocusChange(false);
    inputProps.onBlur();
  };

  return (
    <Card
      title={t('cost.title')}
      trailing={t('horizonDate', { date: formatDate(horizon.date) })}
      onLayout={onLayout}
    >
      <TextField
        {...inputProps}
        label={t('cost.volume')}
        placeholder={t('cost.placeholder')}
        suffix={formatUnit(result.volumeUnit)}
        hint={horizon.cost ? undefined : t('cost.hint')}
        error={error}
        maxLength={MAX_INPUT_LENGTH}
        onFocus={() => onFocusChange(true)}
        onBlur={handleBlur}
        inputStyle={inputProps.value !== '' && styles.input}
      />
      {horizon.cost && (
        <ResultSection testID="cost-result" isStale={isStale || hasPendingText}>
          <CostSummary
            result={result}
            commodity={commodity}
            cost={horizon.cost}
          />
        </ResultSection>
      )}
    </Card>
  );
};

export default CostImpactCard;

const styles = StyleSheet.create({
  input: { fontFamily: fonts.semiBold },
});
