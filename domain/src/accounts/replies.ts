export interface SessionReply {
  accessToken: string;
  refreshToken: string;
  user: { id: string; username: string };
}

/** The only time that the code is shown. */
export interface RecoveryCodeReply {
  code: string;
}
