import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { radii, spacing, useThemedStyles } from '../../../theme';

const QuestionBubble = ({ text }) => {
  const { t } = useTranslation('assistant');
  const styles = useThemedStyles(createStyles);
  return (
    <View testID="question" style={styles.bubble}>
      <AppText
        selectable
        color="onHeader"
        aria-label={`${t('thread.questionPrefix')} ${text}`}
      >
        {text}
      </AppText>
    </View>
  );
};

export default memo(QuestionBubble);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '85%',
      alignSelf: 'flex-end',
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderRadius: radii.card,
      borderBottomRightRadius: 6,
      backgroundColor: colors.headerEnd,
    },
  });
