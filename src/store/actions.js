import { createAction } from '@reduxjs/toolkit';

/** An employee is signed in, after a sign-in or a restart. */
export const sessionStarted = createAction('app/sessionStarted');

/** The session is over. Payload: {reason}, one of 'expired', 'deactivated' or null. */
export const sessionEnded = createAction('app/sessionEnded');

/** Events may have been missed: refetch, and send whatever is waiting. */
export const syncRequested = createAction('app/syncRequested');
