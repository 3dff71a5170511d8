import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import SkeletonCard from '../../../components/SkeletonCard';
import { radii } from '../../../theme';
import Welcome from '../welcome/Welcome';

/** The loading, error or empty state of a stored conversation's `query`. */
const ThreadPlaceholder = ({ query }) => {
  const { t } = useTranslation('assistant');
  return (
    <View style={styles.container}>
      <QueryView
        query={query}
        subject={t('thread.subject')}
        skeleton={
          <>
            <Skeleton
              width="50%"
              height={42}
              radius={radii.card}
              style={styles.question}
            />
            <SkeletonCard chartHeight={170} />
          </>
        }
      >
        {() => <Welcome />}
      </QueryView>
    </View>
  );
};

export default ThreadPlaceholder;

const styles = StyleSheet.create({
  container: { flex: 1 },
  question: { alignSelf: 'flex-end' },
});
