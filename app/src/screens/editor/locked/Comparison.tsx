import type {PostedDocument} from '@stockslip/core/documents/document';
import {documentTypes, hasField} from '@stockslip/core/documents/types';
import {
  compareLines,
  type ComparedLine,
  type ComparedSide,
} from '@stockslip/core/drafts/comparison';
import type {Draft} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/cards/Card';
import {Notice} from '../../../components/feedback/Notice';
import {PagedList} from '../../../components/lists/PagedList';
import {useFormat} from '../../../hooks/useFormat';
import {useTax} from '../../../hooks/useTax';
import {useAppNavigation} from '../../../navigation/types';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useStockText} from '../../../parts/stock/useStockText';
import {useGetDocumentQuery} from '../../../services/documentsApi';

type Row = [label: string, inDraft?: string | null, posted?: string | null];

const differs = ([, inDraft, posted]: Row) =>
  (inDraft || '') !== (posted || '');

function useRows(draft: Draft, document?: PostedDocument) {
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const taxName = useTax().name;
  if (!document) return undefined;

  const {type} = draft;
  const figures = draftFigures(draft);
  const hasMoney = Boolean(documentTypes[type].money);
  const moneyRow = (label: string, name: 'total' | 'paid' | 'waived'): Row =>
    hasMoney && (name === 'total' || hasField(type, name))
      ? [label, format.money(figures[name]), format.money(document[name])]
      : [label];
  const taxText = ({tax, taxes}: Pick<PostedDocument, 'tax' | 'taxes'>) =>
    taxes.length > 0 ? format.money(tax) : null;
  const sideText = ({unit}: ComparedLine, side?: ComparedSide) =>
    side &&
    joinNotes(
      unit && withUnit(side.qty.toString(), unit),
      hasMoney && format.amount(side.amount),
    );

  const rows: Row[] = [
    moneyRow(t('common.total'), 'total'),
    [taxName, taxText(figures), taxText(document)],
    ...compareLines(draft, document).map((line): Row => [
      line.name ?? t('editor.fields.amount'),
      sideText(line, line.draft),
      sideText(line, line.posted),
    ]),
    moneyRow(t('editor.fields.paid'), 'paid'),
    moneyRow(t('editor.fields.waived'), 'waived'),
    [
      t('editor.fields.date'),
      draft.date && format.date(draft.date),
      format.date(document.date),
    ],
    ...(['partner', 'warehouse', 'account', 'salesperson'] as const).map(
      (name): Row => [
        t(`editor.fields.${name}`),
        draft[name]?.name,
        document[`${name}Name`],
      ],
    ),
    [
      t('editor.fields.to'),
      (draft.toWarehouse ?? draft.toAccount)?.name,
      document.toWarehouseName ?? document.toAccountName,
    ],
    [
      t('editor.fields.memberCard'),
      draft.memberCard?.cardNo,
      document.memberCardNo,
    ],
    [
      t('losses.reason'),
      draft.reason && t(`losses.reasons.${draft.reason}`),
      document.reason && t(`losses.reasons.${document.reason}`),
    ],
    [t('editor.fields.reference'), draft.reference.trim(), document.reference],
    [t('editor.fields.note'), draft.note.trim(), document.note],
  ];
  return [
    ...rows.filter(differs),
    ...rows.filter(row => row[1] && !differs(row)),
  ];
}

/** What differs comes first. */
export function Comparison({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const posted = useGetDocumentQuery({params: {id: draft.id}});
  const rows = useRows(draft, posted.data);

  return (
    <PagedList
      items={rows}
      keyOf={(_, index) => String(index)}
      error={posted.error}
      onRetry={posted.refetch}
      header={
        <>
          <Notice
            tone="bad"
            message={t('errors.codes.id_reused')}
            action={{
              label: t('editor.conflict.open'),
              onPress: () =>
                navigation.navigate('DocumentDetail', {id: draft.id}),
            }}
          />
          <View className="flex-row justify-between gap-3 px-3.5">
            <Text variant="label" className="flex-1">
              {t('editor.conflict.thisDraft')}
            </Text>
            <Text variant="label">{posted.data?.number}</Text>
          </View>
        </>
      }
      empty={null}
      renderItem={row => <ComparedRow row={row} />}
    />
  );
}

function ComparedRow({row}: {row: Row}) {
  const {t} = useTranslation();
  const [label, inDraft, posted] = row;
  return (
    <Card label={label} className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" className="shrink">
          {label}
        </Text>
        {differs(row) && (
          <Badge label={t('editor.conflict.differs')} tone="caution" />
        )}
      </View>
      <View className="flex-row gap-3">
        <Text variant="strong" className="flex-1">
          {inDraft || '–'}
        </Text>
        <Text variant="strong" className="flex-1 text-right">
          {posted || '–'}
        </Text>
      </View>
    </Card>
  );
}
