import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import { getCommodityIconName } from '../../components/commodityIcons';
import ListRow from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import { formatPriceUnit } from '../../format';
import { useCommodities } from '../../hooks/useCommodities';
import ToolRow from './ToolRow';
import { TOOLS } from './tools';

const AccessList = () => {
  const { t } = useTranslation('more');
  const commodities = useCommodities();
  return (
    <>
      <AppText color="textSecondary">{t('access.note')}</AppText>
      {commodities.length > 0 && (
        <View>
          <SectionLabel style={styles.label}>
            {t('access.markets')}
          </SectionLabel>
          {commodities.map(commodity => (
            <ListRow
              key={commodity.code}
              icon={getCommodityIconName(commodity)}
              title={commodity.name}
              subtitle={[formatPriceUnit(commodity), commodity.benchmark]
                .filter(Boolean)
                .join(' · ')}
            />
          ))}
        </View>
      )}
      <View>
        <SectionLabel style={styles.label}>{t('sections.tools')}</SectionLabel>
        {TOOLS.map(tool => (
          <ToolRow key={tool.entitlement} tool={tool} />
        ))}
      </View>
    </>
  );
};

const AccessRow = ({ entitlements }) => {
  const { t } = useTranslation('more', { keyPrefix: 'access' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const toolCount = TOOLS.filter(tool =>
    entitlements.includes(tool.entitlement),
  ).length;
  const marketCount = entitlements.length - toolCount;

  return (
    <>
      <ListRow
        icon="key-outline"
        title={t('title')}
        subtitle={[
          t('marketCount', { count: marketCount }),
          t('toolCount', { count: toolCount }),
        ].join(' · ')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <AccessList />
      </BottomSheet>
    </>
  );
};

export default AccessRow;

const styles = StyleSheet.create({
  label: { paddingHorizontal: 0 },
});
