import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCommodities } from '../../hooks/useCommodities';
import { radii, sizes, spacing, useThemedStyles } from '../../theme';
import AppText from '../AppText';
import { getCommodityIconName } from '../commodityIcons';
import Icon from '../Icon';
import OptionSheet from '../OptionSheet';
import Touchable from '../Touchable';

/** Selects an entitled commodity. `onChange` receives its code. */
const CommodityPicker = ({ commodity, disabled, onChange }) => {
  const { t } = useTranslation('tools');
  const styles = useThemedStyles(createStyles);
  const commodities = useCommodities();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('selectedCommodity', { name: commodity.name })}
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
        style={styles.field}
      >
        <Icon name={getCommodityIconName(commodity)} size={20} />
        <AppText variant="bodyStrong" style={styles.name}>
          {commodity.name}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
      <OptionSheet
        title={t('commodity')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={commodities.map(option => ({
          value: option.code,
          label: option.name,
          icon: getCommodityIconName(option),
        }))}
        value={commodity.code}
        onChange={onChange}
      />
    </>
  );
};

export default CommodityPicker;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.border,
    },
    name: { flex: 1 },
  });
