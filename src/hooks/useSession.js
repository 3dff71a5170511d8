import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import * as sessionThunks from '../store/sessionThunks';
import {
  selectCurrentUser,
  selectDataOwner,
  selectHasEntitlement,
  selectSessionStatus,
  SESSION_STATUS,
} from '../store/slices/sessionSlice';

/**
 * `signIn({email, password})` rejects with an `ApiError`. `expiredEmail` is the
 * address of an expired session, and otherwise null.
 */
export const useSession = () => {
  const dispatch = useDispatch();
  const status = useSelector(selectSessionStatus);
  const ownerEmail = useSelector(state => selectDataOwner(state)?.email);
  const signIn = useCallback(
    credentials => dispatch(sessionThunks.signIn(credentials)),
    [dispatch],
  );
  const signOut = useCallback(
    () => dispatch(sessionThunks.signOut()),
    [dispatch],
  );
  const expiredEmail = status === SESSION_STATUS.expired ? ownerEmail : null;
  return { status, expiredEmail, signIn, signOut };
};

/** Returns null unless a user is signed in. */
export const useCurrentUser = () => useSelector(selectCurrentUser);

export const useHasEntitlement = code =>
  useSelector(state => selectHasEntitlement(state, code));
