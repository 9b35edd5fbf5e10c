import type {DocumentLine} from '@stockslip/core/documents/lines';
import {
  documentTypes,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {isZero} from '@stockslip/core/numbers/decimal';
import {
  differenceText,
  nameWithSpec,
  priceText,
  quantityText,
} from '@stockslip/core/slips/lineBlocks';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppNavigation} from '../../navigation/types';
import {useWording} from '../../printing/useWording';

export function LineRow({
  type,
  line,
}: {
  type: DocumentType;
  line: DocumentLine;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useWording(useLanguage());
  const navigation = useAppNavigation();
  const {productId, code, qty, bookQty, discount, amount} = line;
  const quantity = quantityText(line, wording);

  function figures() {
    switch (documentTypes[type].line) {
      case 'priced': {
        const off =
          discount && !isZero(discount)
            ? ` · ${t('documents.off', {percent: format.percent(discount)})}`
            : '';
        return {
          subtitle: `${quantity} × ${priceText(line, wording)}${off}`,
          value: format.amount(amount),
        };
      }
      case 'moved':
      case 'counted':
        return {
          subtitle:
            bookQty && qty
              ? t('documents.againstBook', {
                  book: format.qty(bookQty),
                  difference: differenceText(qty, wording),
                })
              : code,
          value: quantity,
        };
      default:
        return {value: format.amount(amount)};
    }
  }

  return (
    <ListRow
      title={nameWithSpec(line) || t(`common.documentTypes.${type}`)}
      {...figures()}
      onPress={
        productId
          ? () => navigation.push('ProductDetail', {id: productId})
          : undefined
      }
    />
  );
}
