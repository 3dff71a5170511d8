import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import { BREAKPOINTS, useIsNarrowerThan } from '../../hooks/useIsNarrowerThan';
import { useHasEntitlement } from '../../hooks/useSession';

const ToolRow = ({ tool, onPress }) => {
  const { t } = useTranslation('more');
  const isEntitled = useHasEntitlement(tool.entitlement);
  const isNarrow = useIsNarrowerThan(BREAKPOINTS.smallPhone);
  const lockIndicator = isNarrow ? (
    <Icon name="lock" size={18} />
  ) : (
    <Tag icon="lock" label={t('common:locked')} />
  );
  return (
    <ListRow
      icon={tool.icon}
      title={t(`tools.${tool.entitlement}.title`)}
      subtitle={t(
        isEntitled
          ? `tools.${tool.entitlement}.description`
          : 'common:notEntitled',
      )}
      trailing={isEntitled ? undefined : lockIndicator}
      onPress={onPress}
    />
  );
};

export default ToolRow;
