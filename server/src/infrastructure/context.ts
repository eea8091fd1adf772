import type { Agency } from '@hearthline/contracts/agencies/schemas';
import type { SessionUser } from '@hearthline/contracts/auth/schemas';
import { hasPermission, type Permission } from '@hearthline/contracts/permissions';
import type { CompiledQuery } from 'kysely';
import type { Database } from './database/connection';
import type { Dependencies } from './dependencies';
import type { Cipher } from './encryption/cipher';
import { NotPermittedError } from './errors';

export type Actor =
  | { type: 'user'; user: SessionUser }
  | { type: 'api_key'; name: string }
  | { type: 'job'; name: string }
  | { type: 'operator' };

/** Who acts, and for which agency. */
export interface Principal {
  agency: Agency;
  actor: Actor;
}

export interface UserPrincipal extends Principal {
  user: SessionUser;
  sessionId: string;
}

/** A principal outside a transaction: it may call other hosts and start transactions. */
export interface AgencyScope extends Principal {
  dependencies: Dependencies;
}

export type UserScope = AgencyScope & UserPrincipal;

/** What the values of a statement are built from. */
export type StatementContext<Caller extends Principal = Principal> = Caller & {
  cipher: Cipher;
  now: Date;
};

/** A principal inside a transaction. `today` is the agency's date at `now`. */
export type TransactionContext<Scope extends AgencyScope> = Omit<Scope, 'dependencies'> & {
  database: Database;
  /**
   * Sends a statement whose result is not needed, without a round trip of its own. Later statements
   * see its effects, and its failure fails the transaction.
   */
  queueStatement: (statement: CompiledQuery) => void;
  cipher: Cipher;
  now: Date;
  today: string;
};

export type AgencyContext = TransactionContext<AgencyScope>;
export type UserContext = TransactionContext<UserScope>;

/** Roles restrict users only. An API key is restricted by the routes that accept it. */
export function isPermitted({ actor }: Principal, permission: Permission): boolean {
  return actor.type !== 'user' || hasPermission(actor.user, permission);
}

export function requirePermission(principal: Principal, permission: Permission): void {
  if (!isPermitted(principal, permission)) throw new NotPermittedError();
}
