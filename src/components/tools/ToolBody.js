import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import ScreenScrollView from '../ScreenScrollView';
import StateView from '../StateView';
import CommodityPicker from './CommodityPicker';

/** The commodity picker and `controls` above `children`, or above the offline state. */
const ToolBody = ({ tool, controls, children, ...scrollViewProps }) => {
  const { t } = useTranslation('tools');
  return (
    <ScreenScrollView {...scrollViewProps}>
      <Card style={styles.controls}>
        <CommodityPicker
          commodity={tool.commodity}
          disabled={tool.isOffline}
          onChange={tool.selectCommodity}
        />
        {controls}
      </Card>
      {tool.isOffline ? (
        <StateView
          icon="cloud-off-outline"
          title={t('common:errors.offline.title')}
          message={t('offline')}
          scrollEnabled={false}
        />
      ) : (
        children
      )}
      <Disclaimer />
    </ScreenScrollView>
  );
};

export default ToolBody;

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
