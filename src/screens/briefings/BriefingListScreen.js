import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useUnreadBriefingCount } from '../../hooks/useReadState';
import { useListBriefingsInfiniteQuery } from '../../store/endpoints/briefings';
import { flattenPages } from '../../store/pagination';
import { briefingRead } from '../../store/slices/readStateSlice';
import BriefingList from './list/BriefingList';
import BriefingListSkeleton from './list/BriefingListSkeleton';

const BriefingListScreen = () => {
  const { t } = useTranslation('briefings');
  const dispatch = useDispatch();
  const query = useListBriefingsInfiniteQuery();
  const unreadCount = useUnreadBriefingCount();
  const briefings = query.currentData ? flattenPages(query.currentData) : [];

  const subtitle =
    unreadCount > 0
      ? t('list.unreadCount', { count: unreadCount })
      : t('list.allRead');
  const markAllRead = () =>
    briefings.forEach(({ id }) => dispatch(briefingRead(id)));

  return (
    <Screen>
      <ScreenHeader
        title={t('common:tabs.briefings')}
        subtitle={briefings.length > 0 && subtitle}
        actions={
          unreadCount > 0 && (
            <IconButton
              icon="check-all"
              label={t('list.markAllRead')}
              onPress={markAllRead}
            />
          )
        }
      />
      <QueryView
        query={query}
        subject={t('list.subject')}
        skeleton={<BriefingListSkeleton />}
      >
        {() => <BriefingList query={query} briefings={briefings} />}
      </QueryView>
    </Screen>
  );
};

export default BriefingListScreen;
