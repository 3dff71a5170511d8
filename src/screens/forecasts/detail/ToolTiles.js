import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import { useHasEntitlement } from '../../../hooks/useSession';
import { spacing } from '../../../theme';
import Columns from '../Columns';

const ToolTile = ({ icon, label, isLocked = false, onPress }) => {
  const { t } = useTranslation();
  return (
    <Card
      aria-label={isLocked ? `${label}, ${t('locked')}` : label}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={isLocked ? 'neutral' : 'primary'} />
      <AppText
        variant="label"
        color={isLocked ? 'textSecondary' : 'text'}
        align="center"
      >
        {label}
      </AppText>
      {isLocked && <Icon name="lock" size={14} style={styles.lock} />}
    </Card>
  );
};

/** A locked tool still opens: its screen explains the missing access. */
const ToolTiles = ({ commodityCode }) => {
  const { t } = useTranslation('forecasts');
  const navigation = useNavigation();
  const hasReactionLab = useHasEntitlement('reaction_lab');
  const hasSeasonal = useHasEntitlement('seasonal');
  const params = { commodityCode };

  return (
    <Columns gap={spacing.sm}>
      <ToolTile
        icon="flask-outline"
        label={t('tools.reaction')}
        isLocked={!hasReactionLab}
        onPress={() => navigation.navigate('ReactionLab', params)}
      />
      <ToolTile
        icon="calendar-sync-outline"
        label={t('tools.seasonal')}
        isLocked={!hasSeasonal}
        onPress={() => navigation.navigate('SeasonalAnalysis', params)}
      />
      <ToolTile
        icon="message-text-outline"
        label={t('tools.ask')}
        onPress={() =>
          navigation.navigate('AssistantTab', {
            screen: 'Assistant',
            params,
            pop: true,
          })
        }
      />
    </Columns>
  );
};

export default ToolTiles;

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
  },
  lock: { position: 'absolute', top: 9, right: 9 },
});
