let currentLocale = {
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
};

/** Sets the phone's number and clock conventions for all format functions. */
export const configureFormat = locale => {
  currentLocale = locale;
};

export const getLocale = () => currentLocale;
