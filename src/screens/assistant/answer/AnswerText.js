import { StyleSheet, Text, View } from 'react-native';

import AppText from '../../../components/AppText';
import { fonts, spacing } from '../../../theme';
import { parseAnswer } from './answerMarkup';

const renderSpan = ({ text, isBold }, index) =>
  isBold ? (
    <Text key={index} style={styles.bold}>
      {text}
    </Text>
  ) : (
    text
  );

const AnswerText = ({ text, isPartial }) =>
  parseAnswer(text, { isPartial }).map(({ isListItem, spans }, index) => (
    <View key={index} style={styles.block}>
      {isListItem && (
        <AppText aria-hidden color="primary">
          •
        </AppText>
      )}
      <AppText selectable testID="answer-text" style={styles.text}>
        {spans.map(renderSpan)}
      </AppText>
    </View>
  ));

export default AnswerText;

const styles = StyleSheet.create({
  block: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  bold: { fontFamily: fonts.bold },
});
