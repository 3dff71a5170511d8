import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import { countCharacters } from '../../../format';
import { useIsOffline } from '../../../hooks/useIsOffline';
import {
  answerStopped,
  draftChanged,
  selectDraft,
  selectIsAnswering,
} from '../../../store/slices/assistantSlice';
import {
  fonts,
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
  useThemedStyles,
} from '../../../theme';
import { useAskQuestion } from '../useAskQuestion';
import { usePrompt } from '../usePrompt';
import ComposerStatus from './ComposerStatus';
import FollowUps from './FollowUps';
import LengthCounter from './LengthCounter';
import { MAX_QUESTION_LENGTH } from './questionLength';

/** Leaves room for the header and the keyboard on the smallest phone. */
const MAX_INPUT_TO_WINDOW_RATIO = 0.15;

const Composer = ({ commodityCode, lastAnswer }) => {
  const { t } = useTranslation('assistant');
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { height: windowHeight } = useWindowDimensions();
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const draft = useSelector(selectDraft);
  const isAnswering = useSelector(selectIsAnswering);
  const isOffline = useIsOffline();
  const prompt = usePrompt(commodityCode);
  const { askQuestion, canAsk } = useAskQuestion();

  const question = draft.trim();
  const length = countCharacters(question);

  const sendDraft = () => {
    // iOS commits a pending autocorrection on blur, which would restore the text.
    inputRef.current.clear();
    dispatch(draftChanged(''));
    askQuestion(question);
  };

  return (
    <View style={styles.composer}>
      <FollowUps answer={lastAnswer} />
      <ComposerStatus />
      <LengthCounter length={length} />
      <View style={styles.row}>
        {/* `maxLength` is omitted because it truncates pasted text. */}
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('composer.label')}
          aria-disabled={isOffline}
          editable={!isOffline}
          value={draft}
          onChangeText={text => dispatch(draftChanged(text))}
          placeholder={prompt}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.content}
          style={[
            styles.input,
            { maxHeight: windowHeight * MAX_INPUT_TO_WINDOW_RATIO },
            isOffline && styles.disabled,
          ]}
        />
        {isAnswering ? (
          <IconButton
            variant="primary"
            icon="stop"
            label={t('composer.stop')}
            onPress={() => dispatch(answerStopped())}
          />
        ) : (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('composer.send')}
            disabled={!canAsk || length === 0 || length > MAX_QUESTION_LENGTH}
            onPress={sendDraft}
          />
        )}
      </View>
    </View>
  );
};

export default Composer;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    composer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: `0 -1px 0 ${colors.border}`,
    },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
    input: {
      flex: 1,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      borderRadius: sizes.touchTarget / 2,
      backgroundColor: colors.tint,
      fontFamily: fonts.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    disabled: { opacity: 0.6 },
  });
