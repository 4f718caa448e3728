import type { Credentials } from '@field-mapping/contract/auth';
import { createContext, useEffect, useMemo, useReducer, type ReactNode } from 'react';
import { finishDepartures } from '@/services/auth/retries';
import {
  closeAccount,
  closeSession,
  isBackendReachable,
  openSession,
  restoreSession,
  tokenRejections,
  type Entry,
} from '@/services/auth/session';
import { useProvided } from './useProvided';

export type { Entry };

type Session =
  | { status: 'loading' }
  /** The device's database could not be opened, so nobody can say who is signed in. */
  | { status: 'unreadable'; error: unknown }
  | { status: 'signedOut' }
  /** A rejected token only stops calls to the backend; local work goes on. */
  | { status: 'signedIn'; account: string; tokenRejected: boolean };

type Change = { type: 'known'; account: string | null } | { type: 'unreadable'; error: unknown } | { type: 'rejected' };

interface AccountActions {
  restore(): void;
  signIn(entry: Entry, credentials: Credentials): Promise<void>;
  /** Whether signing in would be possible just now. */
  isBackendReachable(): Promise<boolean>;
  signOut(account: string): Promise<void>;
  requestDeletion(account: string, eraseRecords: boolean): Promise<void>;
}

function nextSession(session: Session, change: Change): Session {
  switch (change.type) {
    case 'known':
      return change.account
        ? { status: 'signedIn', account: change.account, tokenRejected: false }
        : { status: 'signedOut' };
    case 'unreadable':
      return { status: 'unreadable', error: change.error };
    case 'rejected':
      return session.status === 'signedIn' && !session.tokenRejected ? { ...session, tokenRejected: true } : session;
  }
}

const AccountContext = createContext<{ session: Session; actions: AccountActions } | null>(null);

export function AccountProvider({ children }: { children: ReactNode }) {
  const [session, dispatch] = useReducer(nextSession, { status: 'loading' });

  const actions = useMemo<AccountActions>(() => {
    const settle = (account: string | null) => dispatch({ type: 'known', account });
    return {
      restore: () => void restoreSession().then(settle, (error) => dispatch({ type: 'unreadable', error })),
      signIn: (entry, credentials) => openSession(entry, credentials).then(() => settle(credentials.email)),
      isBackendReachable,
      signOut: (account) => closeSession(account).then(() => settle(null)),
      requestDeletion: (account, eraseRecords) => closeAccount(account, eraseRecords).then(() => settle(null)),
    };
  }, []);

  useEffect(() => {
    actions.restore();
    return tokenRejections.subscribe(() => dispatch({ type: 'rejected' }));
  }, [actions]);

  const signedIn = session.status === 'signedIn' ? session.account : null;
  const known = signedIn !== null || session.status === 'signedOut';
  useEffect(() => (known ? finishDepartures(signedIn) : undefined), [known, signedIn]);

  const value = useMemo(() => ({ session, actions }), [session, actions]);
  return <AccountContext value={value}>{children}</AccountContext>;
}

const useAccountContext = () => useProvided(AccountContext);

export const useSession = (): Session => useAccountContext().session;

export const useAccountActions = (): AccountActions => useAccountContext().actions;

/** The normalised e-mail of the signed-in account. */
export function useAccount(): string {
  const session = useSession();
  if (session.status !== 'signedIn') throw new Error('Nobody is signed in');
  return session.account;
}
