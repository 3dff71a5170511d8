import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { refreshContent } from '../store/refreshContent';
import { useCurrentUser } from './useSession';
import { useSetting } from './useSetting';

/** Registers the signed-in user for notifications, and loads what they announce. */
export const usePushRegistration = () => {
  const { appState, crashReporter, push } = useServices();
  const dispatch = useDispatch();
  const userId = useCurrentUser()?.id;
  const [areNotificationsEnabled] = useSetting('areNotificationsEnabled');

  // No cleanup: Android unmounts the UI of an app that must keep polling.
  useEffect(() => {
    const update =
      userId && areNotificationsEnabled
        ? push.register(userId)
        : push.unregister();
    update.catch(crashReporter.captureError);
  }, [areNotificationsEnabled, crashReporter, push, userId]);

  useEffect(
    () =>
      push.onReceive(() => {
        // Returning to the foreground refreshes anyway.
        if (appState.getState() !== 'background') {
          dispatch(refreshContent());
        }
      }),
    [appState, dispatch, push],
  );
};
