import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { SAMPLE_COMMODITIES } from '../../dev/sample-data/commodities';
import { getCommodityIconName } from './commodityIcons';

it('gives each commodity its own existing icon', () => {
  const iconNames = SAMPLE_COMMODITIES.map(getCommodityIconName).filter(
    name => name in glyphMap,
  );

  expect(new Set(iconNames).size).toBe(SAMPLE_COMMODITIES.length);
});

it('gives an unknown commodity the icon of its category', () => {
  expect(getCommodityIconName({ code: 'BUTTER', category: 'dairy' })).toBe(
    'cow',
  );
});
