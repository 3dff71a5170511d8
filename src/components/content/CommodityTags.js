import { StyleSheet, View } from 'react-native';

import { useCommodities } from '../../hooks/useCommodities';
import Tag from '../Tag';

/** Names the entitled ones of `commodityCodes`; those beyond `maxCount` become "+3". */
const CommodityTags = ({ commodityCodes, maxCount = 3, style }) => {
  const commodities = useCommodities().filter(({ code }) =>
    commodityCodes.includes(code),
  );
  const hiddenCount = commodities.length - maxCount;
  return (
    <View style={[styles.tags, style]}>
      {commodities.slice(0, maxCount).map(({ code, name }) => (
        <Tag key={code} label={name} />
      ))}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} />}
    </View>
  );
};

export default CommodityTags;

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
