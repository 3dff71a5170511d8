import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import { getSourceRoute } from './sourceRoutes';

const SourceLink = ({ source }) => {
  const navigation = useNavigation();
  const route = getSourceRoute(source);
  if (!route) {
    return null;
  }
  return (
    <>
      <Divider />
      <Touchable
        role="link"
        aria-label={source.label}
        onPress={() => navigation.navigate(route.name, route.params)}
        style={styles.link}
      >
        <AppText
          variant="label"
          color="primary"
          numberOfLines={2}
          style={styles.label}
        >
          {source.label}
        </AppText>
        <Icon name="chevron-right" size={18} color="primary" />
      </Touchable>
    </>
  );
};

export default SourceLink;

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
});
