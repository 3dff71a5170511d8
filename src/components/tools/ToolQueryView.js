import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCommodity } from '../../hooks/useCommodities';
import ErrorState from '../ErrorState';
import LoadingView from '../LoadingView';
import SkeletonCard from '../SkeletonCard';

/**
 * Renders `children({result, commodity, isStale})` for the latest result of
 * `query`. While `isStale`, `result` and `commodity` are those of the previous
 * inputs. An error replaces the result.
 */
const ToolQueryView = ({ query, children }) => {
  const { t } = useTranslation('tools');
  const { data: result, currentData, error, isFetching, refetch } = query;
  const commodity = useCommodity(result?.commodityCode);

  if (error && !isFetching) {
    return (
      <ErrorState
        error={error}
        subject={t('resultSubject')}
        onRetry={refetch}
        scrollEnabled={false}
      />
    );
  }
  if (!commodity) {
    return (
      <LoadingView style={styles.loading}>
        <SkeletonCard chartHeight={220} lineCount={4} />
      </LoadingView>
    );
  }
  return children({ result, commodity, isStale: !currentData });
};

export default ToolQueryView;

const styles = StyleSheet.create({
  loading: { padding: 0, overflow: 'visible' },
});
