import {
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

export const readLocale = () => ({
  ...getNumberFormatSettings(),
  uses24HourClock: uses24HourClock(),
});
