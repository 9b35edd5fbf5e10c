import type {PriceList} from '@stockslip/core/prices/priceLists';
import type {SpecialPriceChange} from '@stockslip/core/prices/specialPrices';
import type {EntryConfig} from '@stockslip/core/records/entryConfig';
import type {WholeAccount} from '@stockslip/core/records/lists';
import type {WholePartner} from '@stockslip/core/records/partners';
import type {WholeProduct} from '@stockslip/core/records/products';
import type {
  Category,
  MemberCard,
  ProductGroup,
  TaxRate,
  Warehouse,
} from '@stockslip/core/records/schemas';
import type {WarningCause} from '@stockslip/core/warnings/warnings';
import type {Generated, GeneratedAlways} from 'kysely';

type Owned = {companyId: string};
type Defaulted = 'id' | 'active' | 'openingBalance' | 'balance';
type Listed<Row> = Owned & {sortName: string; search: string} & {
  [Field in Exclude<keyof Row, 'pinyin'>]: Field extends Defaulted
    ? Generated<Row[Field]>
    : Row[Field];
};
type Synced = {changed: GeneratedAlways<string>};

/** The kinds of record are written by `records/store.ts`, which keeps their search text and keys. */
export interface RecordsTables {
  warehouses: Listed<Warehouse> & Synced;
  accounts: Listed<WholeAccount> & Synced & {countedOn: string | null};
  categories: Listed<Category> & Synced;
  taxRates: Listed<TaxRate> & Synced;
  priceLists: Listed<PriceList> & Synced;
  specialPrices: SpecialPriceChange &
    Owned &
    Synced & {holderId: GeneratedAlways<string>};
  productGroups: Listed<ProductGroup> & Synced;
  products: Listed<WholeProduct> & Synced;
  partners: Listed<WholePartner> & Synced;
  memberCards: Listed<Omit<MemberCard, 'points'>> & {
    openingPoints: string;
    points: string;
  };
  recordKeys: Owned & {scope: string; key: string; recordId: string};
  productPhotos: Owned & {productId: string; jpeg: Uint8Array};
  journalAccounts: Owned & {key: string; name: string};
  entryConfigs: EntryConfig & Owned;
  warnings: WarningCause &
    Owned & {
      id: Generated<string>;
      seq: GeneratedAlways<string>;
      createdAt: Date;
      resolved: Generated<boolean>;
    };
  warningChecks: Owned & {
    mark: {era: string; next: number; open: number[]};
    day: string;
  };
}
