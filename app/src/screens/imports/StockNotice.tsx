import type {ImportPreview} from '@stockslip/core/api/imports';
import type {Field} from '@stockslip/core/imports/fields';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';

export const hasColumn = ({columns}: ImportPreview, ...fields: Field[]) =>
  columns.some(({field}) => field && fields.includes(field));

/** What a product list leaves unsaid about stock, which would otherwise first show at a sale. */
export function StockNotice({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation();
  const {created, columns, warehouses} = preview;
  if (created === 0 || columns.some(({forbidden}) => forbidden)) return null;
  if (!hasColumn(preview, 'stock'))
    return <Notice message={t('imports.noStock')} />;
  if (warehouses.length === 0 || hasColumn(preview, 'costPrice', 'stockValue'))
    return null;
  return <Notice tone="caution" message={t('imports.noCost')} />;
}
