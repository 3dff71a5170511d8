import { NativeModules, Platform } from 'react-native';

/** Wraps the app's own native module: PrivacyScreenModule.kt and PrivacyScreen.m. */
export const privacyScreen = {
  /** Android captures the app switcher's image before JavaScript can draw a cover. */
  setAppSwitcherHidden: isHidden => {
    if (Platform.OS === 'android') {
      NativeModules.PrivacyScreen.setAppSwitcherHidden(isHidden);
    }
  },
  /** iOS keeps an open share sheet, with its file preview, above the lock screen. */
  dismissShareSheet: () => {
    if (Platform.OS === 'ios') {
      NativeModules.PrivacyScreen.dismissShareSheet();
    }
  },
};
