export type SessionState = {
  status: 'restoring' | 'signedOut' | 'signedIn' | 'failed';
  userId: string | null;
  email: string;
  /** The server refused the token. */
  isExpired: boolean;
};

export const INITIAL_SESSION_STATE: SessionState = {
  status: 'restoring',
  userId: null,
  email: '',
  isExpired: false,
};
