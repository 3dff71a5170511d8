import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Disclaimer from '../../../components/Disclaimer';
import Tag from '../../../components/Tag';
import { useTimingValue } from '../../../hooks/useTimingValue';
import {
  isPendingMessage,
  MESSAGE_STATUS,
} from '../../../store/slices/assistantSlice';
import { spacing } from '../../../theme';
import AnswerChart from './AnswerChart';
import AnswerText from './AnswerText';
import IncompleteNotice from './IncompleteNotice';
import SourceLink from './SourceLink';
import StreamedText from './StreamedText';

const AnswerCard = ({ answer }) => {
  const { t } = useTranslation('assistant');
  const { status, interpretationLabel, text, chart, sources } = answer;
  const isPending = isPendingMessage(answer);
  const isDone = status === MESSAGE_STATUS.done;
  const hasContent =
    isDone || status === MESSAGE_STATUS.streaming || text !== '';
  const chartOpacity = useTimingValue(chart ? 1 : 0);

  return (
    <Card
      testID="answer"
      aria-busy={isPending}
      style={[styles.card, status === MESSAGE_STATUS.sending && styles.sending]}
    >
      {interpretationLabel ? (
        <Tag
          label={interpretationLabel}
          aria-label={t('answer.interpretation', {
            label: interpretationLabel,
          })}
          style={styles.tag}
        />
      ) : null}
      {isPending ? (
        <StreamedText />
      ) : (
        <AnswerText text={text} isPartial={!isDone} />
      )}
      {chart && (
        <Animated.View style={{ opacity: chartOpacity }}>
          <AnswerChart chart={chart} />
        </Animated.View>
      )}
      {!isPending && !isDone && <IncompleteNotice answer={answer} />}
      {hasContent && (
        <View>
          {sources.map((source, index) => (
            <SourceLink key={index} source={source} />
          ))}
          <Disclaimer align="left" />
        </View>
      )}
    </Card>
  );
};

export default memo(AnswerCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14, borderBottomLeftRadius: 6 },
  sending: { alignSelf: 'flex-start', paddingVertical: 10 },
  tag: { alignSelf: 'flex-start' },
});
