export function useUnread(): { messages: number; notifications: number } {
  return { messages: 0, notifications: 0 };
}
