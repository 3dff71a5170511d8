import AppText from '../../../components/AppText';
import { maxFontScales } from '../../../theme';

const HeaderText = textProps => (
  <AppText
    variant="subtitle"
    color="onHeaderSecondary"
    maxFontSizeMultiplier={maxFontScales.header}
    {...textProps}
  />
);

export default HeaderText;
