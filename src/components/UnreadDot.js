import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, useThemedStyles } from '../theme';

const UnreadDot = ({ style }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View role="img" aria-label={t('unread')} style={[styles.dot, style]} />
  );
};

export default UnreadDot;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    dot: {
      width: 8,
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.unread,
    },
  });
