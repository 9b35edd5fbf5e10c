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

export const TAXED_OWNER: DemoLogin = {
  role: 'owner',
  name: 'Priya Shah',
  address: 'owner@thames.example',
};
export const ACCOUNTANT: DemoLogin = {
  role: 'accountant',
  name: 'Tom Ellis',
  address: 'accountant@thames.example',
};
export const DRIVER: DemoLogin = {
  role: 'sales',
  name: 'Dan Okoye',
  address: 'driver@thames.example',
};

/** Those of the second company, which charges VAT. */
export const TAXED_LOGINS = [TAXED_OWNER, ACCOUNTANT, DRIVER];

/** Where the dev page gives out that login's tokens. */
export const loginPathOf = (login: DemoLogin) =>
  `/dev/logins/${TAXED_LOGINS.includes(login) ? 'taxed/' : ''}${login.role}`;
