import type { Notification } from '@cantera/domain/notifications/replies';

export interface PushGateway {
  /** `token` names whose notifications this device gets. Resolves to whether the user allows them. */
  register(token: string): Promise<boolean>;
  unregister(): Promise<void>;
  /** The handler gets each notification that the user opens. Gives the function that removes it. */
  onReceive(handler: (notification: Notification) => void): () => void;
}

/** No vendor sends anything, so the app raises each notification itself, from its in-app list. */
export interface LocalPushGateway extends PushGateway {
  /** `token` is the registered one unless given. With no screen open, none is registered. */
  raise(notification: Notification, text: string, token?: string): Promise<void>;
}
