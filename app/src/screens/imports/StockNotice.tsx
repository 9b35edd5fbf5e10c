import type {ImportField} from '@stockslip/core/imports/fields';
import type {ImportPreview} from '@stockslip/core/imports/preview';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useFormat} from '../../hooks/useFormat';

export const hasColumn = ({columns}: ImportPreview, ...fields: ImportField[]) =>
  columns.some(({field}) => field && fields.includes(field));

/** What a product list leaves unsaid about stock, which would otherwise first show at a sale. */
export function StockNotice({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {created, columns, totals} = preview;
  const {unitsWithoutCost = '0'} = totals;
  if (!isZero(unitsWithoutCost))
    return (
      <Notice
        tone="caution"
        message={t('imports.noCost', {units: format.qty(unitsWithoutCost)})}
      />
    );
  const hasNone =
    created > 0 &&
    !hasColumn(preview, 'stock') &&
    !columns.some(({forbidden}) => forbidden);
  return hasNone ? <Notice message={t('imports.noStock')} /> : null;
}
