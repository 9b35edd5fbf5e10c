import type {ImportTotals} from '@stockslip/core/imports/preview';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {Section} from '../../components/cards/Section';
import {useFormat} from '../../hooks/useFormat';

const FIGURES = [
  ['records', 'qty'],
  ['groups', 'qty'],
  ['suppliers', 'qty'],
  ['units', 'qty'],
  ['stockValue', 'money'],
  ['receivable', 'money'],
  ['payable', 'money'],
  ['balance', 'money'],
  ['points', 'qty'],
] as const;

/** What the import adds to the books, to hold against the old program's totals. */
export function Totals({totals}: {totals: ImportTotals}) {
  const {t} = useTranslation();
  const format = useFormat();
  const rows = FIGURES.filter(([figure]) => totals[figure] !== undefined);
  // The counts above it give the records already.
  if (rows.length === 1) return null;
  return (
    <Section title={t('imports.totals.title')}>
      <Card label={t('imports.totals.title')}>
        {rows.map(([figure, kind]) => (
          <DetailRow
            key={figure}
            label={t(`imports.totals.${figure}`)}
            value={format[kind](String(totals[figure]))}
          />
        ))}
      </Card>
    </Section>
  );
}
