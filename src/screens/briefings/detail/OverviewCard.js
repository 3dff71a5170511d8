import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Markdown from '../../../components/markdown/Markdown';
import SectionLabel from '../../../components/SectionLabel';
import { spacing } from '../../../theme';
import CommodityOverview from './CommodityOverview';
import HeadingButton from './HeadingButton';

/** With more sections, each starts as its summary and expands on a tap. */
const MAX_EXPANDED_SECTION_COUNT = 3;

/** The general overview `text`, followed by that of each of `sections`. */
const OverviewCard = ({ text, sections }) => {
  const { t } = useTranslation('briefings');
  const [expandedCodes, setExpandedCodes] = useState([]);

  const isCollapsible = sections.length > MAX_EXPANDED_SECTION_COUNT;
  const allCodes = sections.map(({ commodityCode }) => commodityCode);
  const isExpanded = code => !isCollapsible || expandedCodes.includes(code);
  const areAllExpanded = allCodes.every(isExpanded);
  const toggleSection = code =>
    setExpandedCodes(
      isExpanded(code)
        ? expandedCodes.filter(other => other !== code)
        : [...expandedCodes, code],
    );

  return (
    <Card
      title={t('parts.overview')}
      trailing={
        isCollapsible && (
          <HeadingButton
            label={t(
              areAllExpanded ? 'detail.collapseAll' : 'detail.expandAll',
            )}
            icon={
              areAllExpanded
                ? 'unfold-less-horizontal'
                : 'unfold-more-horizontal'
            }
            onPress={() => setExpandedCodes(areAllExpanded ? [] : allCodes)}
          />
        )
      }
      style={styles.card}
    >
      <Markdown text={text} />
      <SectionLabel
        trailing={
          sections.some(({ forecast }) => forecast) && t('detail.pathChange')
        }
        style={styles.label}
      >
        {t('detail.markets', { count: sections.length })}
      </SectionLabel>
      {sections.map(section => (
        <CommodityOverview
          key={section.commodityCode}
          section={section}
          isExpanded={isExpanded(section.commodityCode)}
          onToggle={isCollapsible ? toggleSection : undefined}
        />
      ))}
    </Card>
  );
};

export default memo(OverviewCard);

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  label: {
    paddingHorizontal: 0,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
