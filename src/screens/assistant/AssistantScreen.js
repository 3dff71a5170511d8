import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {
  conversationStarted,
  selectThread,
} from '../../store/slices/assistantSlice';
import { spacing } from '../../theme';
import Composer from './composer/Composer';
import Thread from './thread/Thread';
import ThreadPlaceholder from './thread/ThreadPlaceholder';
import { useThreadMessages } from './thread/useThreadMessages';
import { useAnswerAnnouncement } from './useAnswerAnnouncement';
import Welcome from './welcome/Welcome';

const AssistantScreen = ({ navigation, route }) => {
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const thread = useSelector(selectThread);
  const { query, messages, lastStoredId } = useThreadMessages(thread);
  const isEmpty = messages.length === 0;
  const requestedCode = route.params?.commodityCode;
  useAnswerAnnouncement(thread.messages.at(-1));

  // Clearing the parameter lets the same commodity be requested again.
  useEffect(() => {
    if (requestedCode) {
      dispatch(conversationStarted(requestedCode));
      navigation.setParams({ commodityCode: undefined });
    }
  }, [dispatch, navigation, requestedCode]);

  const emptyState = thread.isFromHistory ? (
    <ThreadPlaceholder query={query} />
  ) : (
    <Welcome commodityCode={thread.contextCommodityCode} />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={thread.title ?? t('subtitle')}
        actions={
          <>
            <IconButton
              icon="history"
              label={t('openHistory')}
              onPress={() => navigation.navigate('ConversationHistory')}
            />
            <IconButton
              icon="square-edit-outline"
              label={t('newConversation')}
              onPress={() => dispatch(conversationStarted())}
            />
          </>
        }
      />
      {thread.resetReason && (
        <Notice
          message={t(`resetReasons.${thread.resetReason}`)}
          style={styles.notice}
        />
      )}
      {/* The key reopens the thread at its end when its stored messages change. */}
      {isEmpty ? emptyState : <Thread key={lastStoredId} messages={messages} />}
      <Composer
        commodityCode={isEmpty ? thread.contextCommodityCode : null}
        lastAnswer={messages.at(-1)}
      />
    </Screen>
  );
};

export default AssistantScreen;

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
