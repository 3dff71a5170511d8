import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import NewsCard from '../../../components/content/NewsCard';
import SectionLabel from '../../../components/SectionLabel';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useNews } from '../../../hooks/useNews';
import { flattenPages } from '../../../store/pagination';

const MAX_ITEM_COUNT = 3;

const LatestNews = ({ commodityCode }) => {
  const { t } = useTranslation('forecasts');
  const now = useCurrentTime();
  const navigation = useNavigation();
  const { currentData: feed } = useNews({ commodityCode });
  const items = feed ? flattenPages(feed) : [];

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('detail.latestNews')}</SectionLabel>
      {items.slice(0, MAX_ITEM_COUNT).map(item => (
        <NewsCard key={item.id} item={item} now={now} />
      ))}
      {items.length > MAX_ITEM_COUNT && (
        <Button
          variant="text"
          label={t('detail.moreNews')}
          onPress={() =>
            navigation.navigate('NewsTab', {
              screen: 'NewsFeed',
              params: { commodityCode },
              pop: true,
            })
          }
        />
      )}
    </>
  );
};

export default LatestNews;
