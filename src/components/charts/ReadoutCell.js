import { StyleSheet, View } from 'react-native';

import { maxFontScales } from '../../theme';
import AppText from '../AppText';
import CrosshairSubscriber from './CrosshairSubscriber';
import { formatEntryValue } from './model/snapPoints';

/** Keeps the height of an unused cell. */
const BLANK = '\u00A0';

/**
 * The label and value of `selectEntry(snapPoint)`: one above the other or, with
 * `isInline`, on one line.
 */
const ReadoutCell = ({
  store,
  selectEntry,
  variant,
  decimals,
  isInline,
  style,
}) => (
  <View style={[isInline && styles.inline, style]}>
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.header}
      style={isInline && styles.inlineLabel}
    >
      <CrosshairSubscriber
        store={store}
        select={snapPoint => selectEntry(snapPoint)?.series.label ?? BLANK}
      />
    </AppText>
    <AppText
      variant={variant}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isInline && styles.inlineValue}
    >
      <CrosshairSubscriber
        store={store}
        select={selectEntry}
        render={entry => (entry ? formatEntryValue(entry, decimals) : BLANK)}
      />
    </AppText>
  </View>
);

export default ReadoutCell;

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  inlineLabel: { maxWidth: '65%' },
  inlineValue: { flexShrink: 1 },
});
