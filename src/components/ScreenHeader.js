import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../theme';
import AppText from './AppText';
import HeaderSurface from './HeaderSurface';
import IconButton from './IconButton';

/** A longer title, such as a headline, is truncated: fitting has no legible minimum size. */
const MAX_FITTED_TITLE_LENGTH = 20;

/**
 * Shows a large title or, with `onBack`, a back button and a centred title.
 * `actions` go to the right of the title and `children` below it.
 */
const ScreenHeader = ({ title, subtitle, onBack, actions, children }) => {
  const { t } = useTranslation();
  const textProps = {
    align: onBack ? 'center' : undefined,
    maxFontSizeMultiplier: maxFontScales.header,
  };
  return (
    <HeaderSurface>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label={t('actions.back')}
            onPress={() => onBack()}
          />
        )}
        <View style={[styles.titles, !onBack && styles.largeTitles]}>
          <AppText
            role="heading"
            variant={onBack ? 'headerTitle' : 'screenTitle'}
            color="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit={title.length <= MAX_FITTED_TITLE_LENGTH}
            {...textProps}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="subtitle"
              color="onHeaderSecondary"
              numberOfLines={2}
              {...textProps}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </HeaderSurface>
  );
};

export default ScreenHeader;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  // Reserves the subtitle's line, so the title stays fixed when data arrives.
  largeTitles: { minHeight: 52 },
  actions: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
