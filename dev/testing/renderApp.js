import App from '../../App';
import { launchOnDevice } from './launchOnDevice';
import { renderWithStore } from './renderWithStore';

/** Launches the whole app. See `launchOnDevice` for the options and the result. */
export const renderApp = options =>
  launchOnDevice(
    services => renderWithStore(<App services={services} />),
    options,
  );
