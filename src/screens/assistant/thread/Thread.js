import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { radii, spacing, useThemedStyles } from '../../../theme';
import AnswerCard from '../answer/AnswerCard';
import MessageCell, { CellLayoutContext } from './MessageCell';
import QuestionBubble from './QuestionBubble';
import ReplyOptions from './ReplyOptions';
import { useThreadScroll } from './useThreadScroll';

/** A list can only open at its end if all of its cells are rendered at once. */
const PAGE_SIZE = 10;
const KEEP_VISIBLE_POSITION = { minIndexForVisible: 0 };

const renderMessage = ({ item }) =>
  item.role === 'user' ? (
    <QuestionBubble text={item.text} />
  ) : (
    <AnswerCard answer={item} />
  );

const Thread = ({ messages }) => {
  const { t } = useTranslation('assistant');
  const styles = useThemedStyles(createStyles);
  const [hiddenCount, setHiddenCount] = useState(
    Math.max(0, messages.length - PAGE_SIZE),
  );
  const [isPaged] = useState(hiddenCount > 0);
  const lastMessage = messages.at(-1);
  const { listProps, onCellLayout, isAtEnd, scrollToEnd, stopFollowing } =
    useThreadScroll(lastMessage);

  const showEarlierMessages = () => {
    stopFollowing();
    setHiddenCount(Math.max(0, hiddenCount - PAGE_SIZE));
  };

  return (
    <View style={styles.thread}>
      <CellLayoutContext value={onCellLayout}>
        <FlatList
          {...listProps}
          testID="thread"
          data={messages.slice(hiddenCount)}
          renderItem={renderMessage}
          CellRendererComponent={MessageCell}
          ListHeaderComponent={
            hiddenCount > 0 ? (
              <Button
                variant="text"
                label={t('thread.showEarlier')}
                onPress={showEarlierMessages}
              />
            ) : null
          }
          ListFooterComponent={<ReplyOptions answer={lastMessage} />}
          initialNumToRender={PAGE_SIZE}
          maintainVisibleContentPosition={
            isPaged ? KEEP_VISIBLE_POSITION : undefined
          }
          // On Android, text in a clipped cell cannot be selected.
          removeClippedSubviews={false}
          scrollEventThrottle={16}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </CellLayoutContext>
      {!isAtEnd && (
        <IconButton
          variant="tint"
          icon="arrow-down"
          label={t('thread.scrollToEnd')}
          onPress={scrollToEnd}
          style={styles.endButton}
        />
      )}
    </View>
  );
};

export default Thread;

const createStyles = ({ colors, cardShadow }) =>
  StyleSheet.create({
    thread: { flex: 1 },
    content: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
    endButton: {
      position: 'absolute',
      alignSelf: 'center',
      bottom: spacing.sm,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      boxShadow: cardShadow,
    },
  });
