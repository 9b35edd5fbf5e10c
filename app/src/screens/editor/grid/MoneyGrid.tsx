import {documentTypes} from '@stockslip/core/documents/types';
import type {MoneyLine} from '@stockslip/core/drafts/draft';
import {nextMoneyLine} from '@stockslip/core/drafts/settling';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {newLineId} from '../../../features/drafts/newLineId';
import {useFormat} from '../../../hooks/useFormat';
import {useTax} from '../../../hooks/useTax';
import {usePartner} from '../../../sync/useRecords';
import {BillsToSettle} from '../bills/BillsToSettle';
import {useEditor} from '../editorContext';
import {MoneyLineSheet} from '../money/MoneyLineSheet';
import {TopUpButton} from '../money/TopUpButton';
import {purposeOf} from '../money/purpose';
import {useLineName} from '../money/useLineName';
import {Problem} from '../Problem';
import {useLineErrorText} from '../useInlineErrorText';
import {GridFrame, type GridProps} from './GridFrame';
import {useMoneyRules} from './rules/useMoneyRules';
import {EditCell} from './table/EditCell';
import {EntryRow} from './table/EntryRow';
import {GridRow} from './table/GridRow';
import {GridTable} from './table/GridTable';
import {GridContext} from './typing/gridContext';
import type {Column} from './typing/state';
import {useOpenGrid} from './useOpenGrid';

export function MoneyGrid({commands}: GridProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const tax = useTax();
  const lineErrorText = useLineErrorText();
  const {draft, inlineErrors, edit} = useEditor();
  const {data: partner} = usePartner(draft.partner?.id);
  const [opened, setOpened] = useState<MoneyLine>();
  const rules = useMoneyRules(setOpened);
  const grid = useOpenGrid(rules);
  const nameOf = useLineName(draft);
  const spent = purposeOf(draft) === 'expense';
  const settles = documentTypes[draft.type].line === 'settled';
  const filed = rules.columns.includes('category');

  const columns = (
    [
      {key: 'amount', title: t('editor.fields.amount'), width: 150},
      {key: 'category', title: t('desk.grid.purpose'), atLeft: true},
      {key: 'taxRate', title: tax.name, width: 140, atLeft: true},
      {
        key: 'account',
        title: t('editor.fields.account'),
        width: 150,
        atLeft: true,
      },
    ] as const
  ).filter(({key}) => key === 'category' || rules.columns.includes(key));

  function renderLine(line: MoneyLine, index: number) {
    const name = spent && !line.category ? t('common.choose') : nameOf(line);
    const inlineError = inlineErrors.lines.get(line.id);
    const choice = (column: Column, value = t('common.choose')) => (
      <EditCell row={line.id} column={column} value={value} atLeft />
    );
    return (
      <GridRow
        line={line}
        index={index}
        name={nameOf(line)}
        columns={columns}
        cells={{
          amount: (
            <EditCell
              row={line.id}
              column="amount"
              value={format.amount(line.amount)}
            />
          ),
          category: filed ? (
            choice('category', name)
          ) : (
            <Text variant="cell" className="px-2">
              {name}
            </Text>
          ),
          // A debt that is settled was taxed when it was billed.
          taxRate: choice(
            'taxRate',
            settles && !line.category ? '–' : tax.rateLabel(line.taxRate),
          ),
          account: choice('account', (line.account ?? draft.account)?.name),
        }}
        refusal={
          inlineError && <Problem message={lineErrorText(inlineError)} />
        }
      />
    );
  }

  return (
    <GridContext value={grid}>
      <GridFrame commands={commands}>
        <GridTable
          columns={columns}
          lines={draft.moneyLines}
          renderLine={renderLine}
        >
          <EntryRow
            label={t('desk.grid.addLine')}
            prompt={t(
              `desk.grid.prompts.${settles ? 'settled' : spent ? 'spent' : 'plain'}`,
            )}
            icon="cash-outline"
          />
          <Button
            label={t('editor.addAmount')}
            icon="add"
            variant="secondary"
            onPress={() =>
              setOpened(nextMoneyLine(draft, newLineId(), partner))
            }
            className="mx-3 mb-3 self-start"
          />
          {/* The first tick adds a line above, for which room is kept so that the list does not move. */}
          <ScrollView
            className="flex-1"
            contentContainerClassName={
              draft.moneyLines.length === 0
                ? 'px-3 pb-3 pt-[53px]'
                : 'px-3 pb-3'
            }
          >
            <BillsToSettle
              room={12}
              edit={change => grid.after(async () => edit(change))}
            />
            <TopUpButton />
          </ScrollView>
        </GridTable>
        {opened && (
          <MoneyLineSheet line={opened} onClose={() => setOpened(undefined)} />
        )}
      </GridFrame>
    </GridContext>
  );
}
