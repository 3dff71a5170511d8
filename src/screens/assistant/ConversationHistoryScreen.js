import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useListConversationsInfiniteQuery } from '../../store/endpoints/conversations';
import { conversationOpened } from '../../store/slices/assistantSlice';
import ConversationList from './history/ConversationList';

const ConversationHistoryScreen = ({ navigation }) => {
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const query = useListConversationsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  const openConversation = conversation => {
    dispatch(conversationOpened(conversation));
    navigation.goBack();
  };

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} onBack={navigation.goBack} />
      <QueryView query={query} subject={t('history.subject')}>
        {() => (
          <ConversationList
            query={query}
            onOpen={openConversation}
            onAsk={navigation.goBack}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default ConversationHistoryScreen;
