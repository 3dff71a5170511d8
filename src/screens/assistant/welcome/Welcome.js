import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import ScreenScrollView from '../../../components/ScreenScrollView';
import { spacing } from '../../../theme';
import { useAskQuestion } from '../useAskQuestion';
import { usePrompt } from '../usePrompt';
import { useStarters } from './useStarters';

/** In a shorter window, the icon would push the starters out of view. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 740;

const Welcome = ({ commodityCode }) => {
  const { t } = useTranslation('assistant');
  const { height } = useWindowDimensions();
  const { askQuestion, canAsk } = useAskQuestion();
  const prompt = usePrompt(commodityCode);
  const starters = useStarters(commodityCode);

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <View style={styles.introduction}>
        {height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
          <IconTile
            icon="chart-timeline-variant-shimmer"
            size={72}
            style={styles.icon}
          />
        )}
        <AppText role="heading" variant="metric" align="center">
          {prompt}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {t('welcome.message')}
        </AppText>
      </View>
      <ListCard>
        {starters.map(({ key, icon, values }) => {
          const question = t(`starters.${key}`, values);
          return (
            <ListRow
              key={key}
              testID="starter"
              icon={icon}
              title={question}
              aria-label={question}
              disabled={!canAsk}
              style={!canAsk && styles.disabled}
              onPress={() => askQuestion(question)}
            />
          );
        })}
      </ListCard>
    </ScreenScrollView>
  );
};

export default Welcome;

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  icon: { marginBottom: spacing.sm },
  message: { maxWidth: 310 },
  disabled: { opacity: 0.45 },
});
