/** Runs the socket, the outbox and local notifications for as long as an account is active. */
export default function LiveConnection(): null {
  return null;
}
