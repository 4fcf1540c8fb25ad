export interface SessionReply {
  accessToken: string;
  refreshToken: string;
  user: { id: string; username: string };
}
