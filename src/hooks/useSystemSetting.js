import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

/**
 * Returns `[value, setValue]` for something that the user can change in the
 * phone's settings. `value` is null until `readValue` resolves, and is read
 * again whenever the app becomes active.
 */
export const useSystemSetting = readValue => {
  const { appState, crashReporter } = useServices();
  const [value, setValue] = useState(null);

  useEffect(() => {
    const updateValue = () =>
      readValue().then(setValue, crashReporter.captureError);
    updateValue();
    return appState.subscribe(state => state === 'active' && updateValue());
  }, [appState, crashReporter, readValue]);

  return [value, setValue];
};
