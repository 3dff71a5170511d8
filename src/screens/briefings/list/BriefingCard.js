import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CommodityTags from '../../../components/content/CommodityTags';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import UnreadDot from '../../../components/UnreadDot';
import { useIsBriefingUnread } from '../../../hooks/useReadState';
import { spacing } from '../../../theme';
import { formatWeekDates, formatWeekTitle } from '../weekLabels';

const BriefingCard = ({ briefing, style }) => {
  const navigation = useNavigation();
  const isUnread = useIsBriefingUnread(briefing.id);
  return (
    <Card
      testID="briefing-card"
      onPress={() =>
        navigation.navigate('BriefingDetail', { briefingId: briefing.id })
      }
      style={[styles.card, style]}
    >
      <View style={styles.heading}>
        <IconTile>
          <AppText
            aria-hidden
            allowFontScaling={false}
            variant="cardTitle"
            color="primary"
          >
            {briefing.isoWeek}
          </AppText>
        </IconTile>
        <View style={styles.labels}>
          <View style={styles.title}>
            <AppText variant="bodyStrong">{formatWeekTitle(briefing)}</AppText>
            {isUnread && <UnreadDot />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {formatWeekDates(briefing)}
          </AppText>
        </View>
        <Icon name="chevron-right" />
      </View>
      {briefing.summary ? (
        <AppText style={styles.summary}>{briefing.summary}</AppText>
      ) : null}
      <CommodityTags commodityCodes={briefing.commodityCodes} />
    </Card>
  );
};

export default memo(BriefingCard);

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { fontSize: 14, lineHeight: 20 },
});
