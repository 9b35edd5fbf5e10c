import type {PostedDocument} from '@stockslip/core/documents/document';
import {slipReference} from '@stockslip/core/waiting/reference';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {Section} from '../../components/cards/Section';
import {useFormat} from '../../hooks/useFormat';

export function DocumentFacts({document}: {document: PostedDocument}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {note, warehouseName, toWarehouseName, memberCardNo, points, voidedAt} =
    document;
  const taxed = document.taxes.length > 0;

  return (
    <>
      {note ? (
        <Section title={t('documents.note')}>
          <Card>
            <Text selectable>{note}</Text>
          </Card>
        </Section>
      ) : null}
      <Section title={t('documents.details')}>
        <Card>
          {warehouseName && !toWarehouseName ? (
            <DetailRow label={t('documents.warehouse')} value={warehouseName} />
          ) : null}
          {(['companyTaxNumber', 'partnerTaxNumber'] as const).map(whose =>
            taxed && document[whose] ? (
              <DetailRow
                key={whose}
                label={t(`documents.${whose}`)}
                value={document[whose]}
              />
            ) : null,
          )}
          {memberCardNo ? (
            <DetailRow label={t('documents.memberCard')} value={memberCardNo} />
          ) : null}
          {points !== 0 && (
            <DetailRow
              label={t('documents.points')}
              value={format.qty(String(points))}
            />
          )}
          <DetailRow
            label={t('documents.handledBy')}
            value={document.salespersonName}
          />
          <DetailRow
            label={t('documents.postedBy')}
            value={document.createdByName}
          />
          {document.replacesNumber ? (
            <DetailRow
              label={t('documents.corrects')}
              value={document.replacesNumber}
            />
          ) : document.waitedSince ? (
            <>
              <DetailRow
                label={t('documents.waitedSince')}
                value={format.dateTime(document.waitedSince)}
              />
              <DetailRow
                label={t('waiting.slipLabel')}
                value={slipReference(document.id)}
              />
            </>
          ) : null}
          <DetailRow
            label={t('documents.postedAt')}
            value={format.dateTime(document.createdAt)}
          />
          {voidedAt ? (
            <DetailRow
              label={t('documents.voidedAt')}
              value={format.dateTime(voidedAt)}
            />
          ) : null}
        </Card>
      </Section>
    </>
  );
}
