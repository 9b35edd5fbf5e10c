import {z} from 'zod';
import * as field from '../checks/fields';
import {ROLES} from '../roles/roles';
import {byId, listQuery, pageOf} from './paging';
import {defineRoutes} from './route';

const roles = z.array(z.enum(ROLES));

const staff = z.object({
  id: z.string(),
  name: z.string(),
  roles,
  active: z.boolean(),
  /** Whether they have ever signed in. */
  joined: z.boolean(),
  ownAccountId: z.string().nullish(),
  ownWarehouseId: z.string().nullish(),
});
export type Staff = z.output<typeof staff>;

const listedStaff = staff.extend({
  /** What they sign in by. Without one they need an invite each time. */
  address: z.string().nullable(),
  /** They have never signed in, and their invite no longer works. */
  inviteEnded: z.boolean(),
});
export type ListedStaff = z.output<typeof listedStaff>;

const invited = staff.extend({
  inviteCode: z.string(),
  inviteExpiresAt: z.string(),
});

export const newStaff = z.object({
  name: field.name,
  roles: roles
    .min(1)
    .max(ROLES.length)
    .overwrite(given => ROLES.filter(role => given.includes(role))),
  /** The account and the warehouse that they see, count and empty, and that their documents start from. */
  ownAccountId: field.id.nullish(),
  ownWarehouseId: field.id.nullish(),
});

export const staffRoutes = defineRoutes({
  listStaff: {
    method: 'GET',
    path: '/staff',
    summary: 'List staff',
    access: 'seeEverything',
    query: listQuery,
    reply: pageOf(listedStaff),
  },
  createStaff: {
    method: 'POST',
    path: '/staff',
    summary:
      'Add a staff member and get their invite code. A repeat with the same `id` answers 200',
    access: 'manageCompany',
    body: newStaff.extend({id: field.id.optional()}),
    reply: invited,
    status: 201,
  },
  updateStaff: {
    method: 'PATCH',
    path: '/staff/:id',
    summary: 'Rename, change roles or own places, or deactivate',
    access: 'manageCompany',
    params: byId,
    body: newStaff.extend({active: z.boolean()}).partial(),
    reply: staff,
  },
  inviteStaff: {
    method: 'POST',
    path: '/staff/:id/invite',
    summary: 'Issue another invite code',
    access: 'manageCompany',
    params: byId,
    reply: invited,
  },
  signOutStaff: {
    method: 'POST',
    path: '/staff/:id/sign-out',
    summary: 'Sign a staff member out on every phone',
    access: 'manageCompany',
    params: byId,
    status: 204,
  },
});
