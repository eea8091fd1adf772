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

export interface PushResult {
  /** Tokens that can never work again. */
  deadTokens: string[];
  /** Set when the send should be retried. */
  error?: unknown;
}

export interface PushSender {
  register(context: UserContext, pushToken: PushToken): Promise<void>;
  send(push: Push): Promise<PushResult>;
  unregister(context: AgencyContext, token: string): Promise<void>;
}
