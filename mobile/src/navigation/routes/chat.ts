import { onDemand, type RouteTable } from '../route-table';

export type ChatParams = {
  Thread: { conversationId: string };
  Notifications: undefined;
};

export const CHAT_ROUTES: RouteTable<ChatParams> = {
  Thread: onDemand('chats/:conversationId', () => import('../../screens/Chat/ThreadScreen')),
  Notifications: onDemand('notifications', () => import('../../screens/Notifications/NotificationsScreen')),
};
