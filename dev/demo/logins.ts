import type {Role} from '@stockslip/core/roles/roles';

export interface DemoLogin {
  role: Role;
  name: string;
  address: string;
}

export const DEMO_OWNER: DemoLogin = {
  role: 'owner',
  name: 'Maya Okafor',
  address: 'owner@riverside.example',
};

/** One for each role. Each signs in with an ordinary mailed code. */
export const DEMO_LOGINS: DemoLogin[] = [
  DEMO_OWNER,
  {role: 'sales', name: 'Leo Marín', address: 'sales@riverside.example'},
  {role: 'warehouse', name: 'Wen Zhao', address: 'warehouse@riverside.example'},
  {role: 'bookkeeper', name: 'Ruth Adler', address: 'books@riverside.example'},
];
