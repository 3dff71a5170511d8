import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTimingValue } from '../hooks/useTimingValue';
import { radii, spacing, useThemedStyles } from '../theme';
import { TABS } from './routes';
import TabItem from './TabItem';

const INDICATOR_WIDTH = 50;

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useThemedStyles(createStyles);
  const [barWidth, setBarWidth] = useState(0);
  const tabWidth = barWidth / state.routes.length;
  const translateX = useTimingValue(state.index).interpolate({
    inputRange: [0, 1],
    outputRange: [0, tabWidth],
  });

  // On the selected tab, `tabPress` pops its stack or scrolls its list to the top.
  const selectTab = route => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== state.routes[state.index] && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View
      role="tablist"
      onLayout={event => setBarWidth(event.nativeEvent.layout.width)}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabItem
          key={route.key}
          tab={TABS[index]}
          isSelected={index === state.index}
          unreadCount={descriptors[route.key].options.tabBarBadge}
          onPress={() => selectTab(route)}
        />
      ))}
      {barWidth > 0 && (
        <Animated.View
          style={[
            styles.indicator,
            {
              left: (tabWidth - INDICATOR_WIDTH) / 2,
              transform: [{ translateX }],
            },
          ]}
        />
      )}
    </View>
  );
};

export default TabBar;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    indicator: {
      position: 'absolute',
      top: -1,
      width: INDICATOR_WIDTH,
      height: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
