import type { PushPriority, PushToken } from '@hearthline/contracts/notifications/schemas';
import type { AgencyContext, UserContext } from './context';

/** Passes through Apple or Google to a lock screen: no client name, message text or group name. */
export interface PushContent {
  title: string;
  body: string;
  priority: PushPriority;
  /** The app screen that a tap opens. */
  path: string;
  /** The phone groups normal-priority pushes that share it. High priority is never grouped. */
  threadId?: string | null;
}

export interface Push extends PushContent {
  /** The same in every attempt, so a repeated delivery replaces the first one on the phone. */
  id: string;
  userId: string;
  /** One for each of the user's phones. */
  tokens: PushToken[];
}

export interface PushSender {
  register(context: UserContext, pushToken: PushToken): Promise<void>;
  /** Resolves to the tokens that can never work again. Rejects when the send should be retried. */
  send(push: Push): Promise<{ deadTokens: string[] }>;
  unregister(context: AgencyContext, token: string): Promise<void>;
}
