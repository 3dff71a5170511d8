import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `trailing`, a caption or an element, goes to the right of `title`. */
const Card = ({ title, trailing, style, children, ...containerProps }) => {
  const styles = useThemedStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {title ? (
        <View style={styles.heading}>
          <AppText role="heading" variant="cardTitle" style={styles.text}>
            {title}
          </AppText>
          {typeof trailing === 'string' ? (
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.text}
            >
              {trailing}
            </AppText>
          ) : (
            trailing
          )}
        </View>
      ) : null}
      {children}
    </Container>
  );
};

export default Card;

const createStyles = ({ colors, cardShadow }) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      marginBottom: spacing.sm,
    },
    text: { flexShrink: 1 },
  });
