import { StyleSheet, Text } from 'react-native';

import { insertNonBreakingSpaces } from '../format';
import { maxFontScales, typography, useTheme } from '../theme';
import FittedText from './FittedText';

/**
 * `variant` is a key of `typography`. `color` is a key or a value of the theme's
 * colours. `tabular` gives all digits the same width. A string in `children`
 * never wraps between a number and its month or unit.
 */
const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  tabular = false,
  style,
  children,
  ...textProps
}) => {
  const { colors } = useTheme();
  const TextComponent = textProps.adjustsFontSizeToFit ? FittedText : Text;
  return (
    <TextComponent
      maxFontSizeMultiplier={maxFontScales.content}
      style={[
        typography[variant],
        { color: colors[color] ?? color, textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string'
        ? insertNonBreakingSpaces(children)
        : children}
    </TextComponent>
  );
};

export default AppText;

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
