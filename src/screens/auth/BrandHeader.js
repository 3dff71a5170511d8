import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import AppText from '../../components/AppText';
import HeaderSurface from '../../components/HeaderSurface';
import Logo from '../../components/Logo';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { maxFontScales, spacing } from '../../theme';

const MIN_EXPANDED_WINDOW_HEIGHT = 780;

/** Collapses to one line when the form needs the space. */
const BrandHeader = () => {
  const { t } = useTranslation('auth');
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const isCompact =
    isKeyboardVisible || isLargeText || height < MIN_EXPANDED_WINDOW_HEIGHT;

  return (
    <HeaderSurface style={isCompact ? styles.compact : styles.expanded}>
      <Logo size={isCompact ? 44 : 96} />
      <AppText
        variant={isCompact ? 'screenTitle' : 'price'}
        color="onHeader"
        maxFontSizeMultiplier={maxFontScales.header}
      >
        {t('common:appName')}
      </AppText>
      {!isCompact && (
        <AppText color="onHeaderSecondary" align="center">
          {t('signIn.tagline')}
        </AppText>
      )}
    </HeaderSurface>
  );
};

export default BrandHeader;

const styles = StyleSheet.create({
  expanded: {
    minHeight: '37%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
