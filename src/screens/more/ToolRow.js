import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import { useHasEntitlement } from '../../hooks/useSession';
import { maxFontScales } from '../../theme';

const ToolRow = ({ tool, onPress }) => {
  const { t } = useTranslation('more');
  const isEntitled = useHasEntitlement(tool.entitlement);
  return (
    <ListRow
      icon={tool.icon}
      title={t(`tools.${tool.entitlement}.title`)}
      subtitle={t(
        isEntitled
          ? `tools.${tool.entitlement}.description`
          : 'common:notEntitled',
      )}
      trailing={
        isEntitled ? undefined : (
          <Tag
            icon="lock"
            label={t('common:locked')}
            maxFontSizeMultiplier={maxFontScales.tabBar}
          />
        )
      }
      onPress={onPress}
    />
  );
};

export default ToolRow;
