import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import ChoiceChips from '../../../components/ChoiceChips';
import Disclaimer from '../../../components/Disclaimer';
import OfflineBanner from '../../../components/OfflineBanner';
import { useCommodities } from '../../../hooks/useCommodities';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing } from '../../../theme';
import BriefingNews from './BriefingNews';
import CommoditySwitcher from './CommoditySwitcher';
import DatesCard from './DatesCard';
import DriversCard from './DriversCard';
import ForecastCard from './ForecastCard';
import OverviewCard from './OverviewCard';
import { useScrollSpy } from './useScrollSpy';

const PART_NAMES = ['overview', 'forecast', 'drivers', 'dates', 'news'];

/** Adds `name` and `commodity`, which is undefined until the commodities load. */
const useSections = ({ sections }) => {
  const commodities = useCommodities();
  return useMemo(
    () =>
      sections.map(section => {
        const { commodityCode } = section;
        const commodity = commodities.find(
          ({ code }) => code === commodityCode,
        );
        return {
          ...section,
          commodity,
          name: commodity?.name ?? commodityCode,
        };
      }),
    [sections, commodities],
  );
};

const BriefingDetail = ({
  query,
  briefing,
  initialPart,
  initialCommodityCode,
}) => {
  const { t } = useTranslation('briefings');
  const sections = useSections(briefing);
  const refreshControl = useRefreshControl(query.refetch);
  const { activeName, scrollToPart, recordPartHeight, scrollViewProps } =
    useScrollSpy(PART_NAMES, initialPart);
  const [selectedCode, setSelectedCode] = useState(initialCommodityCode);

  const section =
    sections.find(({ commodityCode }) => commodityCode === selectedCode) ??
    sections[0];
  const switcher = (
    <CommoditySwitcher
      sections={sections}
      selectedSection={section}
      onChange={setSelectedCode}
    />
  );
  const parts = {
    overview: (
      <>
        <OfflineBanner query={query} />
        <OverviewCard text={briefing.generalOverview} sections={sections} />
      </>
    ),
    forecast: <ForecastCard section={section} switcher={switcher} />,
    drivers: <DriversCard section={section} switcher={switcher} />,
    dates: <DatesCard keyDates={briefing.dates} />,
    news: <BriefingNews items={briefing.news} />,
  };

  return (
    <>
      <View style={styles.chips}>
        <ChoiceChips
          options={PART_NAMES.map(value => ({
            value,
            label: t(`parts.${value}`),
          }))}
          value={activeName}
          onChange={scrollToPart}
        />
      </View>
      <ScrollView
        testID="briefing-detail"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        {PART_NAMES.map(name => (
          <View
            key={name}
            testID={`briefing-${name}`}
            onLayout={({ nativeEvent }) =>
              recordPartHeight(name, nativeEvent.layout.height)
            }
            style={styles.part}
          >
            {parts[name]}
          </View>
        ))}
        <Disclaimer style={styles.disclaimer} />
      </ScrollView>
    </>
  );
};

export default BriefingDetail;

const styles = StyleSheet.create({
  chips: {
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  part: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  disclaimer: { marginTop: spacing.xs },
});
