import type {PaperSize} from '@stockslip/core/printouts/printout';
import type {Role} from '@stockslip/core/roles/roles';
import type {ScaleLabels} from '@stockslip/core/scales/labels';
import type {Generated, GeneratedAlways} from 'kysely';

export interface IdentityTables {
  companies: {
    id: Generated<string>;
    name: string;
    currency: string;
    timeZone: string;
    waiveLimit: Generated<string>;
    scaleLabels: Generated<ScaleLabels>;
    backdateDays: Generated<number>;
    expiryDays: Generated<number>;
    priceLimit: string | null;
    usesOrders: Generated<boolean>;
    taxName: string | null;
    retailIncludesTax: Generated<boolean>;
    wholesaleIncludesTax: Generated<boolean>;
    defaultTaxRateId: string | null;
    address: string | null;
    phone: string | null;
    email: string | null;
    taxNumber: string | null;
    paymentDetails: string | null;
    cashStep: string | null;
    logoUrl: string | null;
    paperSize: PaperSize | null;
    closedThrough: string | null;
    createdAt: Date;
  };
  companyLogos: {companyId: string; jpeg: Uint8Array};
  users: {id: Generated<string>; address: string};
  staff: {
    companyId: string;
    id: Generated<string>;
    userId: string | null;
    name: string;
    roles: Role[];
    ownAccountId: string | null;
    ownWarehouseId: string | null;
    active: Generated<boolean>;
    joined: Generated<boolean>;
    firstSignIn: Generated<string>;
    changed: GeneratedAlways<string>;
  };
  invites: {
    companyId: string;
    staffId: string;
    codeHash: string;
    expiresAt: Date;
  };
  sessions: {
    id: Generated<string>;
    signIn: Generated<string>;
    userId: string | null;
    companyId: string | null;
    staffId: string | null;
    generation: Generated<number>;
    usedAt: Date;
  };
  signInCodes: {
    address: string;
    codeHash: string;
    tries: number;
    expiresAt: Date;
  };
  signInLimits: {key: string; used: number; expiresAt: Date};
}
