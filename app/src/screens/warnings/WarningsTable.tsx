import {dayIn} from '@stockslip/core/dates/calendar';
import {isZero} from '@stockslip/core/numbers/decimal';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import type {Warning, WarningKind} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import type {Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useReminder} from '../../parts/bills/useReminder';
import type {ListTableProps} from '../../parts/lists/listTable';
import {useDayText} from '../../parts/reports/usePeriodText';
import {useStockText} from '../../parts/stock/useStockText';
import {
  useListWarningsInfiniteQuery,
  useWarningCounts,
} from '../../services/warningsApi';
import {useLimitText} from './useLimitText';
import {isAboutMargin, warningLooks} from './warningLooks';

type Props = ListTableProps<Warning, 'warnings'> & {kind?: WarningKind};

export function WarningsTable({kind: shown, ...list}: Props) {
  'use memo';
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const dayText = useDayText();
  const limitText = useLimitText();
  const {withUnit} = useStockText();
  const reminderOf = useReminder();
  const {timeZone} = useSession().company;
  const counts = useWarningCounts();
  const count = counts[shown ?? 'total'];
  const overdue = useListWarningsInfiniteQuery({
    query: {kind: shown, totals: 'true', limit: 1},
  }).currentData?.pages[0]?.totals?.overdue;

  const columns: Columns<Warning> = [
    {
      key: 'name',
      title: t('common.name'),
      kind: 'name',
      text: nameWithSpec,
    },
    {
      key: 'kind',
      title: t('tables.warning'),
      kind: 'words',
      text: ({kind}) => t(`warnings.kinds.${kind}`),
      tone: ({kind}) => warningLooks[kind].tone,
    },
    {
      key: 'limit',
      title: t('tables.limit'),
      kind: 'fact',
      text: limitText,
      tone: () => 'muted',
      spare: 1,
    },
    {
      key: 'since',
      title: t('tables.noticed'),
      kind: 'fact',
      text: ({createdAt}) => dayText(dayIn(timeZone, new Date(createdAt))),
      spare: 2,
    },
    {
      key: 'figure',
      title: t('tables.now'),
      kind: 'figure',
      strong: true,
      text: warning => {
        const {figure, unit} = warning;
        if (isAboutMargin(warning)) return `${format.price(figure)} / ${unit}`;
        return unit === null ? format.money(figure) : withUnit(figure, unit);
      },
      note: ({value}) =>
        value && t('batches.risk.atRisk', {amount: format.money(value)}),
    },
    counts.overdue > 0 &&
      (shown ?? 'overdue') === 'overdue' && {
        key: 'reminder',
        title: t('bills.reminder.title'),
        kind: 'fact',
        text: () => null,
        more: ({kind, refId, name}) =>
          kind === 'overdue' && (
            <Tap
              onPress={reminderOf({id: refId, name}).onPress}
              className="-my-1.5 justify-center self-start"
            >
              <Text variant="cell" weight="semibold" tone="accent">
                {t('bills.remind')}
              </Text>
            </Tap>
          ),
        spare: 3,
      },
  ];

  return (
    <PagedTable
      {...list}
      label={t('common.places.Warnings')}
      columns={columns}
      filteredBy={{shown}}
      totals={{
        rows: count,
        label: t('tables.warnings', counted(count)),
        note:
          overdue &&
          !isZero(overdue) &&
          t('partners.overdue', {amount: format.money(overdue)}),
      }}
    />
  );
}
