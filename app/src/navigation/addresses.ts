import {getPathFromState, getStateFromPath} from '@react-navigation/native';
import {day, id} from '@stockslip/core/checks/fields';
import {FIELDS} from '@stockslip/core/imports/fields';
import {movementFilters} from '@stockslip/core/losses/stockCard';
import {SIDE_OF} from '@stockslip/core/records/partners';
import {PARTNER_KINDS} from '@stockslip/core/records/schemas';
import {REPORT_NAMES} from '@stockslip/core/reports/definitions';
import type {Roles} from '@stockslip/core/roles/roles';
import {z} from 'zod';
import {directory, mayOpen, type Destination} from './directory';
import type {ScreenName, ScreenParams} from './params';
import {reportView, views} from './views';

type KeysOf<Params> = Params extends object ? keyof Params : never;

/** How each param is read from an address. One marked null is left out of it, and so ends with a reload. */
type Readers = {
  [
    Name in ScreenName as ScreenParams[Name] extends undefined ? never : Name
  ]: Record<KeysOf<ScreenParams[Name]>, z.ZodType | null>;
};

const readers: Partial<Record<ScreenName, Record<string, z.ZodType | null>>> = {
  NotFound: {address: null, refused: null},
  Documents: views.Documents.shape,
  Stock: views.Stock.shape,
  Drafts: views.Drafts.shape,
  Products: views.Products.shape,
  Partners: views.Partners.shape,
  Members: views.Members.shape,
  Orders: views.Orders.shape,
  OrderDetail: {id},
  Warnings: views.Warnings.shape,
  Activity: views.Activity.shape,
  DocumentDetail: {id},
  PrintPreview: {
    documentId: id.optional(),
    draftId: id.optional(),
    justPosted: null,
    restId: null,
    slip: null,
    printsId: null,
  },
  Report: {
    name: z.enum(REPORT_NAMES),
    ...reportView.shape,
  },
  CloseDay: {accountId: id.optional(), replacesId: id.optional()},
  SettleVan: {driverId: id.optional(), replacesId: id.optional()},
  VanSettlement: {id, justPosted: null},
  Editor: {draftId: id},
  Inspection: {draftId: id},
  HandOver: {draftId: id},
  ProductDetail: {id},
  Movements: {id, ...movementFilters.shape},
  ProductForm: {
    id: id.optional(),
    barcode: z.string().optional(),
    kind: z.literal('service').optional(),
  },
  PartnerDetail: {id},
  Statement: {
    partnerId: id,
    side: z.enum(SIDE_OF).optional(),
    ...reportView.shape,
  },
  PartnerForm: {id: id.optional(), kind: z.enum(PARTNER_KINDS).optional()},
  MemberDetail: {id},
  MemberForm: {id: id.optional()},
  History: {id, name: z.string()},
  Import: {kind: z.enum(Object.keys(FIELDS))},
  PastImport: {id},
  BulkChange: {
    kind: z.enum([
      'prices',
      'group',
      'taxRate',
      'dated',
      'deactivate',
      'activate',
    ]),
    productIds: null,
  },
  PastBulkChange: {id},
  CostRises: {productId: id.optional(), documentId: id.optional()},
  Expiring: {productId: id.optional()},
  Recall: {
    lot: z.string().optional(),
    expiresOn: day.optional(),
    productId: id.optional(),
  },
  SalesBelowCost: {id},
  Export: {from: day.optional(), to: day.optional()},
  Labels: {products: null, documentId: id.optional()},
  PriceList: {id},
  SpecialPrices: {kind: z.enum(['customer', 'product']), id},
  PrinterSettings: {toPrint: null},
} satisfies Readers;

const paths = {
  screens: Object.fromEntries(
    Object.entries(directory).map(([name, {path}]) => [name, path]),
  ),
};

const schemaOf = (name: ScreenName) =>
  z
    .object(
      Object.fromEntries(
        Object.entries(readers[name] ?? {}).flatMap(([param, reader]) =>
          reader ? [[param, reader]] : [],
        ),
      ),
    )
    .refine(
      ({documentId, draftId}) =>
        name !== 'PrintPreview' || Boolean(documentId ?? draftId),
    );

/** Nothing for a screen that no address could open again, such as a report's slip. */
export function addressOf({name, params = {}}: Destination) {
  if (name === 'NotFound') return (params as ScreenParams['NotFound']).address;
  const {data} = schemaOf(name).safeEncode({...params});
  if (!data) return undefined;
  const stated = Object.entries(data).filter(([, value]) => value);
  const route = {name, params: Object.fromEntries(stated)};
  return getPathFromState({routes: [route]}, paths).slice(1);
}

function read(address: string): Destination | undefined {
  const [route] = getStateFromPath(address, paths)?.routes ?? [];
  if (!route || route.name === 'NotFound') return undefined;
  const name = route.name as ScreenName;
  const {data: params} = schemaOf(name).safeParse(route.params ?? {});
  return params && {name, params};
}

/** Where an address takes someone with these roles. */
export function destinationOf(address: string, roles: Roles): Destination {
  const found = read(address);
  return found && mayOpen(roles, found)
    ? found
    : {name: 'NotFound', params: {address, refused: Boolean(found)}};
}
