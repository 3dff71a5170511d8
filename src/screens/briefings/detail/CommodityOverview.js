import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ChangePill from '../../../components/ChangePill';
import CommodityIcon from '../../../components/CommodityIcon';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import Markdown from '../../../components/markdown/Markdown';
import Touchable from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';

/** One commodity's text. With `onToggle(commodityCode)`, it can be collapsed. */
const CommodityOverview = ({ section, isExpanded, onToggle }) => {
  const { commodityCode, commodity, name, forecast, forecastSummary } = section;
  const isLargeText = useIsLargeText();

  const heading = (
    <View style={styles.heading}>
      {commodity && !isLargeText && (
        <CommodityIcon commodity={commodity} size={30} />
      )}
      <View style={styles.labels}>
        <AppText role="heading" variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        {forecast && <ChangePill value={forecast.pathChangePct} />}
      </View>
      {onToggle && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      )}
    </View>
  );

  return (
    <View testID="commodity-overview">
      <Divider />
      {onToggle ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onToggle(commodityCode)}
        >
          {heading}
          {!isExpanded && forecastSummary ? (
            <AppText
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={isLargeText ? 4 : 2}
              style={styles.summary}
            >
              {forecastSummary}
            </AppText>
          ) : null}
        </Touchable>
      ) : (
        heading
      )}
      {isExpanded && (
        <View style={styles.text}>
          {section.overview.trim() ? (
            <Markdown text={section.overview} />
          ) : (
            <AppText>{forecastSummary}</AppText>
          )}
        </View>
      )}
    </View>
  );
};

export default CommodityOverview;

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 10,
    paddingBottom: 6,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
  summary: { marginBottom: spacing.md },
  text: { paddingBottom: 14 },
});
