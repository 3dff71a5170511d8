import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateTime, formatTime } from '../../format';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Tag from '../Tag';
import CommodityTags from './CommodityTags';

export const ASSESSMENT_STYLES = {
  bullish: { tone: 'up', icon: 'trending-up' },
  bearish: { tone: 'down', icon: 'trending-down' },
  neutral: { tone: 'neutral', icon: 'trending-neutral' },
};

/**
 * A news `item` that opens its article. With `now`, an item of another day shows
 * its date; omit it below a day heading.
 */
const NewsCard = ({ item, now }) => {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  const time = now
    ? formatDateTime(item.publishedAt, now)
    : formatTime(item.publishedAt);

  return (
    <Card
      role="link"
      testID="news-card"
      onPress={() =>
        navigation.navigate('Article', { url: item.url, title: item.headline })
      }
      style={styles.card}
    >
      <View style={isStacked ? styles.stackedHeading : styles.heading}>
        <AppText
          variant="caption"
          color="textSecondary"
          style={!isStacked && styles.source}
        >
          {`${item.source} · ${time}`}
        </AppText>
        <Tag
          label={t(`assessments.${item.assessment}`)}
          {...ASSESSMENT_STYLES[item.assessment]}
        />
      </View>
      <AppText variant="bodyStrong" style={styles.headline}>
        {item.headline}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {item.rationale}
      </AppText>
      <CommodityTags commodityCodes={item.commodityCodes} style={styles.tags} />
    </Card>
  );
};

export default memo(NewsCard);

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedHeading: { alignItems: 'flex-start', gap: spacing.xs },
  source: { flex: 1 },
  headline: { fontSize: 16, lineHeight: 22 },
  tags: { marginTop: 2 },
});
