import { StyleSheet, Text, useWindowDimensions } from 'react-native';

const HEIGHT_TOLERANCE = 1;

/**
 * A `Text` for `adjustsFontSizeToFit`, with a frame taller than its lines. iOS
 * scales the font but not `lineHeight`, so in a frame that layout rounding left
 * marginally too short, no size fits and the font falls to 4 points.
 */
const FittedText = ({ style, ...textProps }) => {
  const { fontScale } = useWindowDimensions();
  const { numberOfLines, maxFontSizeMultiplier } = textProps;
  const textHeight =
    numberOfLines *
    StyleSheet.flatten(style).lineHeight *
    Math.min(fontScale, maxFontSizeMultiplier);
  return (
    <Text
      style={[styles.text, { minHeight: textHeight + HEIGHT_TOLERANCE }, style]}
      {...textProps}
    />
  );
};

export default FittedText;

const styles = StyleSheet.create({
  text: { marginBottom: -HEIGHT_TOLERANCE },
});
