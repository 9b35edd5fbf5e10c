import {routes} from '@stockslip/core/api/routes';
import type {Staff} from '@stockslip/core/api/staff';
import {invalid, Refusal} from '@stockslip/core/checks/refusal';
import {noSuchRecord} from '@stockslip/core/records/rules';
import type {Caller} from '@stockslip/server/auth/caller';
import {after, DAY} from '@stockslip/server/clock';
import {idTaken, requireSame} from '@stockslip/server/records/repeats';
import {pageByName} from '@stockslip/server/staff/pageByName';
import {isActiveOwner} from '@stockslip/server/staff/queries';
import {randomUUID} from 'node:crypto';
import type {MemoryContext} from '../context';

const codeFrom = (uuid: string) => uuid.slice(9, 23).toUpperCase();

export function serveStaff({serve, clock, companyOf}: MemoryContext) {
  const staffOf = (caller: Caller) => companyOf(caller).records.staff;

  function find(caller: Caller, id: string) {
    const staff = staffOf(caller).get(id);
    if (!staff) throw noSuchRecord();
    return staff;
  }

  function invite(caller: Caller, staff: Staff, seed: string = randomUUID()) {
    if (!staff.active) throw invalid({id: 'inactive'});
    const inviteCode = codeFrom(seed);
    companyOf(caller).invites.set(staff.id, inviteCode);
    return {
      ...staff,
      inviteCode,
      inviteExpiresAt: after(clock(), 7 * DAY).toISOString(),
    };
  }

  serve(routes.listStaff, async ({query, caller}) =>
    pageByName(
      [...staffOf(caller).values()].map(staff => ({
        ...staff,
        address: null,
        inviteEnded: false,
      })),
      query,
    ),
  );

  serve(routes.createStaff, async ({body, caller, reply}) => {
    const {id = randomUUID(), ...fields} = body;
    const stored = staffOf(caller).get(id);
    if (stored) {
      requireSame(stored, fields);
      if (companyOf(caller).invites.get(id) !== codeFrom(id)) throw idTaken();
      reply.code(200);
    }
    const staff = stored ?? {...fields, id, active: true, joined: false};
    staffOf(caller).set(id, staff);
    return invite(caller, staff, id);
  });

  serve(routes.inviteStaff, async ({params, caller}) =>
    invite(caller, find(caller, params.id)),
  );

  serve(routes.updateStaff, async ({params, body, caller}) => {
    const changed = {...find(caller, params.id), ...body};
    const everyone = new Map(staffOf(caller)).set(changed.id, changed);
    if (![...everyone.values()].some(isActiveOwner))
      throw new Refusal('last_owner', 'The company needs an owner.');
    staffOf(caller).set(changed.id, changed);
    return changed;
  });
}
