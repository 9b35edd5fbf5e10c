import {createContext, useContext} from 'react';
import type {Session} from '../features/session/selectors';

export const SessionContext = createContext<Session | null>(null);

/** Who is signed in, and to which company. */
export function useSession() {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession() is only for signed-in screens.');
  return session;
}
