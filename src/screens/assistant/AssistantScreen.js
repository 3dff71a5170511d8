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
import StoredThread from './thread/StoredThread';
import Thread from './thread/Thread';
import { useAnswerAnnouncement } from './useAnswerAnnouncement';
import Welcome from './welcome/Welcome';

const renderThread = ({
  isFromHistory,
  conversationId,
  contextCommodityCode,
  messages,
}) => {
  if (isFromHistory) {
    return (
      <StoredThread
        key={conversationId}
        conversationId={conversationId}
        newMessages={messages}
      />
    );
  }
  return messages.length > 0 ? (
    <Thread messages={messages} />
  ) : (
    <Welcome commodityCode={contextCommodityCode} />
  );
};

const AssistantScreen = ({ navigation, route }) => {
  const { t } = useTranslation('assistant');
  const dispatch = useDispatch();
  const thread = useSelector(selectThread);
  const requestedCode = route.params?.commodityCode;
  useAnswerAnnouncement(thread.messages.at(-1));

  // Clearing the parameter lets the same commodity be requested again.
  useEffect(() => {
    if (requestedCode) {
      dispatch(conversationStarted(requestedCode));
      navigation.setParams({ commodityCode: undefined });
    }
  }, [dispatch, navigation, requestedCode]);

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
      {renderThread(thread)}
      <Composer
        commodityCode={
          thread.messages.length === 0 ? thread.contextCommodityCode : null
        }
      />
    </Screen>
  );
};

export default AssistantScreen;

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
