import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import NewsCard from '../../../components/content/NewsCard';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing } from '../../../theme';
import TruncatedList from './TruncatedList';

const MAX_ITEM_COUNT = 5;

const BriefingNews = ({ items }) => {
  const { t } = useTranslation('briefings');
  const now = useCurrentTime();
  if (items.length === 0) {
    return (
      <Card title={t('parts.news')}>
        <AppText color="textSecondary">{t('detail.noNews')}</AppText>
      </Card>
    );
  }
  return (
    <>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {t('parts.news')}
      </AppText>
      <TruncatedList
        items={items}
        maxCount={MAX_ITEM_COUNT}
        renderItem={item => <NewsCard key={item.id} item={item} now={now} />}
      />
    </>
  );
};

export default memo(BriefingNews);

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
});
