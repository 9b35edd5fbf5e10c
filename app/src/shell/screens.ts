import type {ComponentType} from 'react';
import type {ScreenParams} from '../navigation/params';
import type {ScreenProps} from '../navigation/types';
import {ActivityScreen} from '../screens/activity/ActivityScreen';
import {HistoryScreen} from '../screens/activity/HistoryScreen';
import {AddAddressScreen} from '../screens/auth/AddAddressScreen';
import {CreateCompanyScreen} from '../screens/auth/CreateCompanyScreen';
import {onStack} from '../screens/auth/onStack';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {DatedProductsScreen} from '../screens/batches/DatedProductsScreen';
import {ExpiringScreen} from '../screens/batches/ExpiringScreen';
import {RecallScreen} from '../screens/batches/RecallScreen';
import {BulkChangeScreen} from '../screens/bulk/BulkChangeScreen';
import {CostRisesScreen} from '../screens/bulk/CostRisesScreen';
import {PastBulkChangeScreen} from '../screens/bulk/PastBulkChangeScreen';
import {CloseDayScreen} from '../screens/closing/CloseDayScreen';
import {SettleVanScreen} from '../screens/closing/van/SettleVanScreen';
import {VanSettlementScreen} from '../screens/closing/van/VanSettlementScreen';
import {DocumentDetailScreen} from '../screens/documents/DocumentDetailScreen';
import {DocumentsScreen} from '../screens/documents/DocumentsScreen';
import {DraftsScreen} from '../screens/drafts/DraftsScreen';
import {EditorScreen} from '../screens/editor/EditorScreen';
import {ExportScreen} from '../screens/exports/ExportScreen';
import {JournalAccountsScreen} from '../screens/exports/JournalAccountsScreen';
import {HandOverScreen} from '../screens/handover/HandOverScreen';
import {ReceiveDraftScreen} from '../screens/handover/ReceiveDraftScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {ImportScreen} from '../screens/imports/ImportScreen';
import {PastImportScreen} from '../screens/imports/PastImportScreen';
import {InspectionScreen} from '../screens/inspection/InspectionScreen';
import {AccountsScreen} from '../screens/lists/AccountsScreen';
import {CategoriesScreen} from '../screens/lists/CategoriesScreen';
import {EntryConfigScreen} from '../screens/lists/EntryConfigScreen';
import {ProductGroupsScreen} from '../screens/lists/ProductGroupsScreen';
import {WarehousesScreen} from '../screens/lists/WarehousesScreen';
import {MemberDetailScreen} from '../screens/members/MemberDetailScreen';
import {MemberFormScreen} from '../screens/members/MemberFormScreen';
import {MembersScreen} from '../screens/members/MembersScreen';
import {NotFoundScreen} from '../screens/notFound/NotFoundScreen';
import {OrderDetailScreen} from '../screens/orders/OrderDetailScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {PartnerDetailScreen} from '../screens/partners/PartnerDetailScreen';
import {PartnerFormScreen} from '../screens/partners/PartnerFormScreen';
import {PartnersScreen} from '../screens/partners/PartnersScreen';
import {PickingListScreen} from '../screens/picking/PickingListScreen';
import {PriceListScreen} from '../screens/priceLists/PriceListScreen';
import {PriceListsScreen} from '../screens/priceLists/PriceListsScreen';
import {SpecialPricesScreen} from '../screens/priceLists/SpecialPricesScreen';
import {LabelsScreen} from '../screens/print/labels/LabelsScreen';
import {PrinterSettingsScreen} from '../screens/print/PrinterSettingsScreen';
import {PrintPreviewScreen} from '../screens/print/PrintPreviewScreen';
import {MovementsScreen} from '../screens/products/MovementsScreen';
import {ProductDetailScreen} from '../screens/products/ProductDetailScreen';
import {ProductFormScreen} from '../screens/products/ProductFormScreen';
import {ProductsScreen} from '../screens/products/ProductsScreen';
import {ReportScreen} from '../screens/reports/ReportScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {StatementScreen} from '../screens/reports/StatementScreen';
import {BusinessProfileScreen} from '../screens/settings/BusinessProfileScreen';
import {CloseBooksScreen} from '../screens/settings/CloseBooksScreen';
import {CompanyScreen} from '../screens/settings/CompanyScreen';
import {ScaleLabelsScreen} from '../screens/settings/ScaleLabelsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StaffScreen} from '../screens/staff/StaffScreen';
import {StockScreen} from '../screens/stock/StockScreen';
import {TaxScreen} from '../screens/tax/TaxScreen';
import {ReorderScreen} from '../screens/warnings/reorder/ReorderScreen';
import {SalesBelowCostScreen} from '../screens/warnings/SalesBelowCostScreen';
import {WarningsScreen} from '../screens/warnings/WarningsScreen';

export const screens: {
  [Name in keyof ScreenParams]: ComponentType<ScreenProps<Name>>;
} = {
  Activity: ActivityScreen,
  History: HistoryScreen,
  AddAddress: onStack(AddAddressScreen),
  JoinCompany: onStack(SignInScreen),
  NewCompany: onStack(CreateCompanyScreen),
  DatedProducts: DatedProductsScreen,
  Expiring: ExpiringScreen,
  Recall: RecallScreen,
  BulkChange: BulkChangeScreen,
  PastBulkChange: PastBulkChangeScreen,
  CostRises: CostRisesScreen,
  Documents: DocumentsScreen,
  DocumentDetail: DocumentDetailScreen,
  Drafts: DraftsScreen,
  Editor: EditorScreen,
  HandOver: HandOverScreen,
  ReceiveDraft: ReceiveDraftScreen,
  Home: HomeScreen,
  NotFound: NotFoundScreen,
  Import: ImportScreen,
  PastImport: PastImportScreen,
  Export: ExportScreen,
  JournalAccounts: JournalAccountsScreen,
  Inspection: InspectionScreen,
  PickingList: PickingListScreen,
  Warehouses: WarehousesScreen,
  Accounts: AccountsScreen,
  Categories: CategoriesScreen,
  ProductGroups: ProductGroupsScreen,
  EntryConfig: EntryConfigScreen,
  Members: MembersScreen,
  MemberDetail: MemberDetailScreen,
  MemberForm: MemberFormScreen,
  Orders: OrdersScreen,
  OrderDetail: OrderDetailScreen,
  Partners: PartnersScreen,
  PartnerDetail: PartnerDetailScreen,
  PartnerForm: PartnerFormScreen,
  PriceLists: PriceListsScreen,
  PriceList: PriceListScreen,
  SpecialPrices: SpecialPricesScreen,
  Labels: LabelsScreen,
  PrintPreview: PrintPreviewScreen,
  PrinterSettings: PrinterSettingsScreen,
  Products: ProductsScreen,
  ProductDetail: ProductDetailScreen,
  Movements: MovementsScreen,
  ProductForm: ProductFormScreen,
  Reports: ReportsScreen,
  CloseDay: CloseDayScreen,
  SettleVan: SettleVanScreen,
  VanSettlement: VanSettlementScreen,
  Report: ReportScreen,
  Statement: StatementScreen,
  Settings: SettingsScreen,
  Company: CompanyScreen,
  BusinessProfile: BusinessProfileScreen,
  CloseBooks: CloseBooksScreen,
  ScaleLabels: ScaleLabelsScreen,
  Staff: StaffScreen,
  Stock: StockScreen,
  Tax: TaxScreen,
  Warnings: WarningsScreen,
  Reorder: ReorderScreen,
  SalesBelowCost: SalesBelowCostScreen,
};

/** Those that a table can open beside itself. */
export const detailScreens = {
  CostRises: screens.CostRises,
  DocumentDetail: screens.DocumentDetail,
  Expiring: screens.Expiring,
  History: screens.History,
  MemberDetail: screens.MemberDetail,
  OrderDetail: screens.OrderDetail,
  PartnerDetail: screens.PartnerDetail,
  PastBulkChange: screens.PastBulkChange,
  PastImport: screens.PastImport,
  ProductDetail: screens.ProductDetail,
  SalesBelowCost: screens.SalesBelowCost,
};
