import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import NewsCard from '../../../components/content/NewsCard';
import SectionLabel from '../../../components/SectionLabel';
import { useListNewsInfiniteQuery } from '../../../store/endpoints/news';
import CardQueryView from './CardQueryView';

const MAX_ITEM_COUNT = 3;
const SKELETON_HEIGHT = 140;

const LatestNews = ({ commodityCode }) => {
  const { t } = useTranslation('forecasts');
  const navigation = useNavigation();
  const query = useListNewsInfiniteQuery({ commodityCode });
  const items = query.currentData?.pages[0].items;

  if (items?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('detail.latestNews')}</SectionLabel>
      <CardQueryView query={query} skeletonHeight={SKELETON_HEIGHT}>
        {() =>
          items
            .slice(0, MAX_ITEM_COUNT)
            .map(item => <NewsCard key={item.id} item={item} />)
        }
      </CardQueryView>
      {items?.length > MAX_ITEM_COUNT && (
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
