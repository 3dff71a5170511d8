import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { maxFontScales, radii, spacing, useThemedStyles } from '../theme';

const MAX_BADGE_COUNT = 9;

const TabItem = ({ tab, isSelected, unreadCount = 0, onPress }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const label = t(tab.labelKey);
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        unreadCount > 0
          ? t('tabs.withUnreadCount', { label, count: unreadCount })
          : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon
          name={isSelected ? tab.selectedIcon : tab.icon}
          size={24}
          color={color}
        />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="tab" color="surface" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : unreadCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.tabBar}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

export default TabItem;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    item: {
      flex: 1,
      alignItems: 'center',
      gap: 3,
      paddingTop: 10,
      paddingBottom: spacing.xs,
    },
    badge: {
      position: 'absolute',
      top: -6,
      left: 14,
      width: 25,
      alignItems: 'center',
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.accent,
    },
  });
