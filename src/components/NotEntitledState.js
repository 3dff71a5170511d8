import { ERROR_KIND } from '../api/ApiError';
import ErrorState from './ErrorState';

const NotEntitledState = stateViewProps => (
  <ErrorState error={{ kind: ERROR_KIND.notEntitled }} {...stateViewProps} />
);

export default NotEntitledState;
