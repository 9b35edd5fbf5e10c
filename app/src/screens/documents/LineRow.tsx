import {batchKey} from '@stockslip/core/batches/batch';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import type {DocumentLine} from '@stockslip/core/documents/lines';
import {documentTypes} from '@stockslip/core/documents/types';
import {isZero} from '@stockslip/core/numbers/decimal';
import {batchesOn} from '@stockslip/core/slips/batchLines';
import {slipLabels} from '@stockslip/core/slips/labels';
import {
  differenceText,
  nameWithSpec,
  priceText,
  quantityText,
} from '@stockslip/core/slips/lineBlocks';
import {lineName} from '@stockslip/core/slips/paymentRows';
import {percentText, rateText} from '@stockslip/core/slips/taxRows';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../components/basics/Divider';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppNavigation} from '../../navigation/types';
import {BatchLine} from '../../parts/batches/BatchLine';
import {joinNotes} from '../../parts/records/joinNotes';
import {useWording} from '../../printing/useWording';

export function LineRow({
  document: {type, taxes, taxIncluded, cards},
  line,
}: {
  document: DocumentSummary;
  line: DocumentLine;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useWording(useLanguage());
  const navigation = useAppNavigation();
  const {productId, code, qty, bookQty, discount, amount} = line;
  const name = lineName(line, {type, cards}, slipLabels[wording.language]);
  const quantity = quantityText(line, wording);
  const rate = taxes.find(({taxRateId}) => taxRateId === line.taxRateId);
  const taxNote =
    rate &&
    (isZero(rate.percent)
      ? rateText(rate, wording)
      : t(taxIncluded ? 'documents.taxIncluded' : 'documents.taxAdded', {
          tax: wording.taxName,
          percent: percentText(rate.percent, wording),
        }));

  function figures() {
    switch (documentTypes[type].line) {
      case 'priced': {
        const off =
          discount && !isZero(discount)
            ? ` · ${t('documents.off', {percent: format.percent(discount)})}`
            : '';
        return {
          subtitle: joinNotes(
            `${quantity} × ${priceText(line, wording)}${off}`,
            taxNote,
            line.damaged && t('losses.damaged.note'),
          ),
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
        return {subtitle: taxNote, value: format.amount(amount)};
    }
  }

  const batches = batchesOn(line, wording);
  const row = (
    <ListRow
      bare={batches.length > 0}
      title={nameWithSpec({...line, name}) || t(`common.documentTypes.${type}`)}
      {...figures()}
      onPress={
        productId
          ? () => navigation.push('ProductDetail', {id: productId})
          : undefined
      }
    />
  );
  if (!productId || batches.length === 0) return row;

  return (
    <Card flush>
      {row}
      <View className="px-3.5 pb-1">
        <Divider className="mb-1" />
        {batches.map(batch => (
          <BatchLine
            key={batchKey(batch)}
            productId={productId}
            batch={batch}
            qty={batch.share}
          />
        ))}
      </View>
    </Card>
  );
}
