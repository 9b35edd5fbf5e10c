import {byProduct} from '@stockslip/core/documents/byProduct';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {isZero} from '@stockslip/core/numbers/decimal';
import type {TotalRow} from '@stockslip/core/slips/content';
import {taxRowsOf} from '@stockslip/core/slips/taxRows';
import {
  asksForPayment,
  hasTotal,
  settlementOf,
} from '@stockslip/core/slips/totals';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Divider} from '../../components/basics/Divider';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {Notice} from '../../components/feedback/Notice';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppNavigation} from '../../navigation/types';
import {CashCountRows} from '../../parts/cash/CashCountRows';
import {useBillText} from '../../parts/bills/useBillText';
import {documentLooks} from '../../parts/documents/documentLooks';
import {useWording} from '../../printing/useWording';

/** Which document it is, whom it is with, and what it came to. */
export function DocumentHead({document}: {document: PostedDocument}) {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useWording(useLanguage());
  const navigation = useAppNavigation();
  const {type, status, partnerId, partnerName, refund, voidReason} = document;
  const {warehouseName, toWarehouseName, accountName, toAccountName} = document;
  const {reference, orderId, open = '0'} = document;
  const dueDate = document.dueDate ?? document.payBy;
  const standing = useBillText().standingOfDocument(document);
  const destination = toWarehouseName ?? toAccountName;
  const voided = t('documents.voidedBy', {name: document.voidedByName ?? ''});
  // On screen "Owed now" would be taken for today's balance, so the balances are left out.
  const settlement = settlementOf(
    {...document, balanceAfter: undefined},
    wording,
  );
  const figure = ({label, amount}: TotalRow, at: number) => (
    <DetailRow key={at} label={label} value={format.money(amount)} />
  );

  return (
    <>
      {status === 'voided' && (
        <Notice
          tone="bad"
          message={voidReason ? `${voided}\n${voidReason}` : voided}
        />
      )}
      <Card flush>
        <ListRow
          bare
          icon={documentLooks[type].icon}
          iconTone={documentLooks[type].tone}
          title={document.number}
          subtitle={format.date(document.date)}
          badge={
            <Badge
              label={t(`documents.statuses.${status}`)}
              tone={status === 'posted' ? 'good' : 'bad'}
              {...standing}
            />
          }
        />
        <Divider className="mx-3.5" />
        {partnerId && partnerName ? (
          <>
            <ListRow
              bare
              chevron
              icon="person-outline"
              title={partnerName}
              onPress={() => navigation.push('PartnerDetail', {id: partnerId})}
            />
            <Divider className="mx-3.5" />
          </>
        ) : null}
        {orderId ? (
          <>
            <ListRow
              bare
              chevron
              icon="clipboard-outline"
              title={t('orders.delivers', {number: document.orderNumber})}
              onPress={() => navigation.push('OrderDetail', {id: orderId})}
            />
            <Divider className="mx-3.5" />
          </>
        ) : null}
        <View className="px-3.5 py-2">
          {reference ? (
            <DetailRow label={t('editor.fields.reference')} value={reference} />
          ) : null}
          {document.reason && (
            <DetailRow
              label={t('losses.reason')}
              value={t(`losses.reasons.${document.reason}`)}
            />
          )}
          {taxRowsOf(document, wording).map(figure)}
          {document.cashCount ? (
            <>
              <DetailRow label={t('cash.account')} value={accountName ?? ''} />
              <CashCountRows
                counted={document.total}
                count={document.cashCount}
              />
            </>
          ) : hasTotal(document) ? (
            <DetailRow
              strong
              label={t(refund ? 'documents.refund' : 'common.total')}
              value={format.money(document.total)}
            />
          ) : (
            <DetailRow
              strong
              label={t('common.places.Products')}
              value={String(byProduct(document.lines).size)}
            />
          )}
          {settlement.map(figure)}
          {dueDate && asksForPayment(document) ? (
            <DetailRow
              label={t('documents.due')}
              value={format.date(dueDate)}
            />
          ) : null}
          {!isZero(open) && (
            <DetailRow
              strong
              label={t('bills.open')}
              value={format.money(open)}
            />
          )}
          {destination ? (
            <>
              <DetailRow
                label={t('documents.from')}
                value={warehouseName ?? accountName ?? ''}
              />
              <DetailRow label={t('documents.to')} value={destination} />
            </>
          ) : null}
        </View>
      </Card>
    </>
  );
}
