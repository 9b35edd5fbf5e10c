import type {Tokens} from '@stockslip/core/api/auth';
import {signedOut, type Session} from '@stockslip/server/auth/caller';
import type {MemoryCompany} from './company';

interface Claims {
  sub: string;
  companyId?: string;
}

const encode = (part: object) =>
  Buffer.from(JSON.stringify(part)).toString('base64url');

/** The stand-in's tokens: one for each user and company, unsigned, and good for as long as the server runs. */
export function createTokens(companies: ReadonlyMap<string, MemoryCompany>) {
  const issued = new Map<string, Claims>();
  const tokens = {
    /** While this is on, every token is refused with 401. */
    refuseAll: false,

    issue(sub: string, companyId?: string): Tokens {
      const token = `${encode({alg: 'none'})}.${encode({sub, companyId})}.`;
      issued.set(token, {sub, companyId});
      return {accessToken: token, refreshToken: token};
    },

    sessionOf(token = ''): Session {
      const claims = issued.get(token);
      if (!claims || tokens.refuseAll) throw signedOut();
      const {sub, companyId} = claims;
      const session = {id: token, signIn: sub, userId: sub};
      if (!companyId) return {...session, caller: null};

      const company = companies.get(companyId);
      const staff = company?.records.staff.get(company.members.get(sub) ?? '');
      if (!company || !staff?.active) throw signedOut();
      const {id: staffId, name, roles} = staff;
      return {
        ...session,
        caller: {companyId, staffId, name, roles, company: company.profile},
      };
    },
  };
  return tokens;
}

export type FixedTokens = ReturnType<typeof createTokens>;
