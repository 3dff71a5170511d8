import { createAction } from '@reduxjs/toolkit';

/** Resets every slice except those that describe the device. */
export const userDataCleared = createAction('userDataCleared');

/** The payload lists the entitlement codes that the user has just lost. */
export const entitlementsRevoked = createAction('entitlementsRevoked');
