import {z} from 'zod';
import * as field from '../checks/fields';
import {company, companyChanges, newCompany} from '../company/company';
import {ROLES} from '../roles/roles';
import {LANGUAGES} from '../text/languages';
import {defineRoutes} from './route';

const address = field.text(254);
const code = field.text(20);
const refreshToken = field.text(1000);
const language = z.enum(LANGUAGES).default('en');

const tokens = z.object({accessToken: z.string(), refreshToken: z.string()});
export type Tokens = z.output<typeof tokens>;

const me = z.object({
  /** Null, like `company`, until the user has created or joined a company. */
  staff: z
    .object({
      id: z.string(),
      name: z.string(),
      roles: z.array(z.enum(ROLES)),
      ownAccountId: z.string().optional(),
      ownWarehouseId: z.string().optional(),
    })
    .nullable(),
  company: company.nullable(),
  /** Every company that this sign-in can switch to. */
  companies: z.array(z.object({id: z.string(), name: z.string()})),
  // The defaults are for a reply that a phone stored before these were added.
  /** The e-mail address or phone number that opens this staff record. */
  address: z.string().nullable().default(null),
  /** The caller is an owner, and no owner has an address to sign in with again. */
  mustAddAddress: z.boolean().default(false),
  mayCreateCompany: z.boolean().default(false),
  /** While no company is open, the names of those that have deactivated the user. */
  removedFrom: z.array(z.string()).default([]),
});
export type Me = z.output<typeof me>;

export const authRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answer while the database does, and has room to write',
    access: 'public',
    reply: z.object({status: z.literal('ok')}),
  },
  sendCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Send a sign-in code by mail or SMS',
    access: 'public',
    body: z.object({address, language}),
    status: 202,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary:
      'Sign in with a code, an invite code or both. Only a repeat with the same `attemptId` can use them again',
    access: 'public',
    body: z
      .object({address, code, inviteCode: field.text(100), attemptId: field.id})
      .partial(),
    reply: tokens,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: z.object({refreshToken}),
    reply: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End a sign-in',
    access: 'public',
    body: z.object({refreshToken}),
    status: 204,
  },
  switchCompany: {
    method: 'POST',
    path: '/auth/switch',
    summary: 'Get tokens for another of the caller’s companies',
    access: 'user',
    body: z.object({companyId: field.id}),
    reply: tokens,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The caller and their company',
    access: 'user',
    reply: me,
  },
  addAddress: {
    method: 'POST',
    path: '/me/address',
    personal: true,
    summary: 'Give the caller, who has none, an address to sign in by',
    access: 'staff',
    body: z.object({address, code}),
    status: 204,
  },
  createCompany: {
    method: 'POST',
    path: '/companies',
    summary:
      'Create a company and become its owner. A repeat with the same `id` answers 200',
    access: 'user',
    // The language is that of its first warehouse, account and categories.
    body: newCompany.extend({id: field.id.optional(), language}),
    reply: tokens.extend({company}),
    status: 201,
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Change the company’s settings',
    access: 'manageCompany',
    body: companyChanges,
    reply: company,
  },
});
