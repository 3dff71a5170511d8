import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import HeaderSurface from '../../components/HeaderSurface';
import { maxFontScales, radii, spacing, useThemedStyles } from '../../theme';

/** Returns the first characters of the first and the last word of `name`. */
const getInitials = name => {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};

const ProfileHeader = ({ user }) => {
  const styles = useThemedStyles(createStyles);
  const textProps = {
    numberOfLines: 2,
    maxFontSizeMultiplier: maxFontScales.header,
  };
  return (
    <HeaderSurface style={styles.header}>
      <View aria-hidden style={styles.avatar}>
        <AppText
          variant="headerTitle"
          color="onHeader"
          allowFontScaling={false}
        >
          {getInitials(user.displayName)}
        </AppText>
      </View>
      <View style={styles.names}>
        <AppText
          role="heading"
          variant="metric"
          color="onHeader"
          {...textProps}
        >
          {user.displayName}
        </AppText>
        {user.company ? (
          <AppText variant="subtitle" color="onHeaderSecondary" {...textProps}>
            {user.company}
          </AppText>
        ) : null}
      </View>
    </HeaderSurface>
  );
};

export default ProfileHeader;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    avatar: {
      width: 60,
      height: 60,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.headerControl,
    },
    names: { flex: 1 },
  });
