import * as Sentry from '@sentry/react-native';
import { scrubCrashEvent } from '../scrubCrashEvent';

/** Without a `dsn` Sentry has no client, and its capture functions do nothing. */
export const createCrashReporter = ({ dsn, appVersion }) => {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `sheaf@${appVersion}`,
      // The native SDKs bypass `beforeSend` and store unsent events on disk.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      beforeSend: scrubCrashEvent,
    });
  }
  return {
    captureError: error => {
      Sentry.captureException(error);
    },
    captureEvent: (name, data) => {
      Sentry.captureMessage(name, {
        level: 'warning',
        contexts: { details: data },
      });
    },
  };
};
