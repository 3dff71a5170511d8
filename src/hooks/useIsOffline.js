import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/slices/connectivitySlice';

/** Whether the phone has no connection, or the server is unreachable. */
export const useIsOffline = () => useSelector(selectIsOffline);
