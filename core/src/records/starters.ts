import {hasField, type DocumentType} from '../documents/types';
import type {Language} from '../text/languages';
import {defaultEntryConfig, type EntryConfig} from './entryConfig';

interface Starters {
  warehouse: string;
  account: string;
  expense: string[];
  income: string[];
}

/** The names of the records that a new company starts with. */
export const starters: Record<Language, Starters> = {
  en: {
    warehouse: 'Main warehouse',
    account: 'Cash',
    expense: ['Rent', 'Wages', 'Transport', 'Utilities', 'Other expenses'],
    income: ['Other income'],
  },
  zh: {
    warehouse: '主仓库',
    account: '现金',
    expense: ['房租', '工资', '运费', '水电费', '其他支出'],
    income: ['其他收入'],
  },
  es: {
    warehouse: 'Almacén principal',
    account: 'Caja',
    expense: [
      'Alquiler',
      'Sueldos',
      'Transporte',
      'Suministros',
      'Otros gastos',
    ],
    income: ['Otros ingresos'],
  },
};

export const starterCategories = (language: Language) =>
  (['expense', 'income'] as const).flatMap(kind =>
    starters[language][kind].map(name => ({name, kind})),
  );

/** Rent and wages, which come first, often bear no tax. Nothing is known of a category that the company added. */
export const isUsuallyTaxed = ({name}: {name: string}) =>
  Object.values(starters).some(({expense}) => expense.slice(2).includes(name));

/** The first warehouse and account stay each type's defaults when others are added. */
export const starterEntryConfig = (
  type: DocumentType,
  {warehouseId, accountId}: {warehouseId: string; accountId: string},
): EntryConfig => ({
  ...defaultEntryConfig(type),
  defaultWarehouseId: hasField(type, 'warehouseId') ? warehouseId : null,
  defaultAccountId: hasField(type, 'accountId') ? accountId : null,
});
