import { accountRoutes } from '@hearthline/contracts/auth/account-routes';
import type { QuickSignInGrant } from '@hearthline/contracts/auth/account-schemas';
import { authRoutes } from '@hearthline/contracts/auth/routes';
import type { CurrentAccount, Session } from '@hearthline/contracts/auth/schemas';
import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../../device/device-adapters';
import { ApiError, ConnectionError, createApiClient, type ApiClient } from '../api-client';
import { createPersistedQueryClient } from '../query-client';
import { refreshQueries } from '../query-invalidation';
import { createQueryGate, type QueryGate } from '../query-gate';
import type { UserStore } from '../user-store';
import { hasTimedOut, isOfflineReadingAllowed } from './activity';
import { createLocalUser, deleteLocalUser, type LocalUser, type Profile } from './local-user';
import { sendPendingSignOuts } from './pending-sign-outs';

export interface OpenSession {
  apiClient: ApiClient;
  queryClient: QueryClient;
  queryGate: QueryGate;
  userStore: UserStore;
  /** For a session that the server has refused. */
  expireSession(): void;
}

export interface SessionState {
  /** Present without a session after a timeout. */
  profile: Profile | null;
  session: OpenSession | null;
  endReason: 'timeout' | 'expired' | null;
}

/** Starts and ends the sessions of this phone. React reads it with `useSyncExternalStore`. */
export class SessionManager {
  readonly publicApiClient: ApiClient;
  private state: SessionState;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly adapters: Adapters,
    private readonly apiUrl: string,
    private localUser: LocalUser | null,
  ) {
    this.publicApiClient = createApiClient({ apiUrl });
    this.state = { profile: localUser?.profile ?? null, session: null, endReason: null };
    const token = localUser?.profile.token;
    if (token) this.openSession(localUser, async () => token);
    this.enforceTimeout();
  }

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Another user's sign-in first removes everything of the previous user. */
  async startSession(session: Session): Promise<void> {
    const { token, ...account } = session;
    if (this.localUser?.profile.account.user.id !== account.user.id) await this.removeLocalUser();
    this.localUser ??= await createLocalUser(this.adapters, account);
    await this.saveSession(this.localUser, session);
    this.openSession(this.localUser, async () => token);
    void this.finishSignOuts();
  }

  /** Does nothing if the user cancels the biometric prompt. Offline, it opens the cache. */
  async startQuickSession(): Promise<void> {
    const secret = await this.adapters.biometricStorage.getSecret().catch(() => undefined);
    const { localUser } = this;
    if (secret === undefined || !localUser) return;
    if (secret === null) {
      await this.saveQuickSignIn(null);
      throw new Error('This phone’s face or fingerprint settings changed. Use your password.');
    }

    try {
      await this.startSession(await this.exchangeSecret(secret));
    } catch (error) {
      const isOffline = error instanceof ConnectionError;
      if (!isOffline || !isOfflineReadingAllowed(localUser.activity)) throw error;
      await localUser.updateActivity({ lastActiveAt: Date.now() });
      this.openOfflineSession(localUser, secret);
    }
  }

  /** `grant` is null to turn quick sign-in off. */
  async saveQuickSignIn(grant: QuickSignInGrant | null): Promise<void> {
    const { biometricStorage } = this.adapters;
    await (grant ? biometricStorage.setSecret(grant.secret) : biometricStorage.deleteSecret());
    await this.localUser?.updateProfile({ quickSignInExpiresAt: grant?.expiresAt ?? null });
    this.publishState();
  }

  /** Records the server's answer to a heartbeat. A change of access drops the cached responses. */
  async updateAccount(account: CurrentAccount): Promise<void> {
    const { localUser } = this;
    if (localUser?.profile.account.user.id !== account.user.id) return;
    const previousAccount = localUser.profile.account;
    const writes = [localUser.updateActivity({ lastOnlineAt: Date.now() })];
    if (JSON.stringify(account) !== JSON.stringify(previousAccount)) {
      writes.push(localUser.updateProfile({ account }));
      this.publishState();
    }

    const { role, financeAccess } = previousAccount.user;
    if (role !== account.user.role || financeAccess !== account.user.financeAccess) {
      writes.push(localUser.queryStore.deleteAllQueries());
      const queryClient = this.state.session?.queryClient;
      queryClient?.removeQueries({ type: 'inactive' });
      if (queryClient) void refreshQueries(queryClient);
    }
    await Promise.all(writes);
  }

  /** Returns whether a session is still open. */
  enforceTimeout(): boolean {
    const activity = this.localUser?.activity;
    if (activity && hasTimedOut(activity)) this.endSession('timeout');
    if (activity && !isOfflineReadingAllowed(activity)) this.endSession('expired');
    return this.state.session !== null;
  }

  /** Restarts the background timeout, unless it has already elapsed. */
  recordActivity(): void {
    if (this.enforceTimeout()) void this.localUser?.updateActivity({ lastActiveAt: Date.now() });
  }

  /** The phone's part never waits for the server. */
  async signOut(): Promise<void> {
    const apiClient = this.localUser?.profile.token ? this.state.session?.apiClient : undefined;
    await this.removeLocalUser();
    void Promise.allSettled([this.adapters.pushNotifications.unregister()]);
    await Promise.allSettled([apiClient?.sendRequest(authRoutes.logOut, {})]);
    await this.finishSignOuts();
  }

  finishSignOuts(): Promise<void> {
    return sendPendingSignOuts(this.adapters.secureStorage, this.publicApiClient);
  }

  private publishState(changes: Partial<SessionState> = {}): void {
    this.state = { ...this.state, profile: this.localUser?.profile ?? null, ...changes };
    for (const listener of this.listeners) listener();
  }

  private async saveSession(localUser: LocalUser, { token, ...account }: Session): Promise<void> {
    await Promise.all([
      this.updateAccount(account),
      localUser.updateActivity({ lastActiveAt: Date.now() }),
      localUser.updateProfile({ token }),
    ]);
    this.publishState();
  }

  private openSession(localUser: LocalUser, getToken: () => Promise<string>): OpenSession {
    const expireSession = (): void => {
      // A late refusal of an earlier session must not end the current one.
      if (this.state.session === session) this.endSession('expired');
    };
    const queryGate = createQueryGate();
    const session: OpenSession = {
      expireSession,
      queryGate,
      userStore: localUser.userStore,
      queryClient: createPersistedQueryClient(localUser.queryStore, queryGate),
      apiClient: createApiClient({ apiUrl: this.apiUrl, getToken, onSessionEnded: expireSession }),
    };
    this.publishState({ session, endReason: null });
    return session;
  }

  /** Each request first tries to exchange `secret` for a token, until the server answers. */
  private openOfflineSession(localUser: LocalUser, secret: string): void {
    let tokenRequest: Promise<string> | undefined;
    const requestToken = async (): Promise<string> => {
      const serverSession = await this.exchangeSecret(secret).catch(() => undefined);
      if (!serverSession || this.state.session !== session) {
        tokenRequest = undefined;
        throw new ConnectionError();
      }
      await this.saveSession(localUser, serverSession);
      return serverSession.token;
    };
    const session = this.openSession(localUser, () => (tokenRequest ??= requestToken()));
  }

  private async exchangeSecret(secret: string): Promise<Session> {
    try {
      return await this.publicApiClient.sendRequest(accountRoutes.logInWithSecret, {
        body: { secret },
      });
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        this.endSession('expired');
        await this.saveQuickSignIn(null);
      }
      throw error;
    }
  }

  /** Keeps the push token, cache, outbox and drafts. `expired` also ends offline reading. */
  private endSession(endReason: 'timeout' | 'expired'): void {
    if (!this.state.session) return;
    void this.localUser?.updateProfile({ token: null });
    if (endReason === 'expired') void this.localUser?.updateActivity({ lastOnlineAt: 0 });
    this.closeSession(endReason);
  }

  private closeSession(endReason: SessionState['endReason']): void {
    const { session } = this.state;
    this.publishState({ session: null, endReason });
    session?.queryClient.clear();
    this.adapters.fileSharing.deleteSharedFiles();
  }

  private async removeLocalUser(): Promise<void> {
    const { localUser } = this;
    if (!localUser) return;
    this.localUser = null;
    this.closeSession(null);
    await deleteLocalUser(this.adapters, localUser);
  }
}
