import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

export const SESSION_STATUS = {
  restoring: 'restoring',
  signedOut: 'signedOut',
  /** The server rejected the refresh. The user's data is kept, but locked. */
  expired: 'expired',
  signedIn: 'signedIn',
};

const getStatus = ({ isRestored, user, isExpired }) => {
  if (!isRestored) {
    return SESSION_STATUS.restoring;
  }
  if (!user) {
    return SESSION_STATUS.signedOut;
  }
  return isExpired ? SESSION_STATUS.expired : SESSION_STATUS.signedIn;
};

const getCurrentUser = session =>
  getStatus(session) === SESSION_STATUS.signedIn ? session.user : null;

export const sessionSlice = createSlice({
  name: 'session',
  // `user` owns all user data in the store, also while the session is expired.
  initialState: { isRestored: false, user: null, isExpired: false },
  reducers: {
    sessionRestored: session => {
      session.isRestored = true;
    },
    signedIn: (session, { payload: user }) => {
      session.user = user;
      session.isExpired = false;
    },
    signedOut: session => {
      session.user = null;
      session.isExpired = false;
    },
    sessionExpired: session => {
      session.isExpired = session.user !== null;
    },
    userReceived: (session, { payload: user }) => {
      if (session.user?.id === user.id) {
        session.user = copyWithStructuralSharing(original(session).user, user);
      }
    },
  },
  selectors: {
    selectSessionStatus: getStatus,
    selectCurrentUser: getCurrentUser,
    selectIsSignedIn: session => getCurrentUser(session) !== null,
    selectDataOwner: session => session.user,
    selectHasEntitlement: (session, code) =>
      getCurrentUser(session)?.entitlements.includes(code) ?? false,
  },
});

export const {
  sessionRestored,
  signedIn,
  signedOut,
  sessionExpired,
  userReceived,
} = sessionSlice.actions;

export const {
  selectSessionStatus,
  selectCurrentUser,
  selectIsSignedIn,
  selectDataOwner,
  selectHasEntitlement,
} = sessionSlice.selectors;
