import type {ActivityEvent} from '@stockslip/core/api/activity';
import type {StepKind} from '@stockslip/core/bulk/steps';
import type {DocumentType} from '@stockslip/core/documents/types';
import type {ImportKind} from '@stockslip/core/imports/fields';
import {BOOK_ACCOUNTS} from '@stockslip/core/journal/accounts';
import {journalWords} from '@stockslip/core/journal/words';
import {hasTotal} from '@stockslip/core/slips/totals';
import {slipReference} from '@stockslip/core/waiting/reference';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useTax} from '../../hooks/useTax';

/** What an event was about, who did what and when, and why it deserves a look. */
export function useEventText() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {accounts} = journalWords[useLanguage()];
  const tax = useTax();

  function title({subject, subjectId, name, document}: ActivityEvent) {
    if (document)
      return `${t(`common.documentTiles.${document.type}`)} · ${document.partnerName ?? name}`;
    if (subject === 'slip')
      return `${t(`common.documentTiles.${name as DocumentType}`)} · ${t('waiting.slip', {reference: slipReference(subjectId)})}`;
    if (subject === 'entry_config')
      return `${t('lists.entry.title')} · ${t(`common.documentTiles.${name as DocumentType}`)}`;
    if (subject === 'journal_account') {
      const key = BOOK_ACCOUNTS.find(account => account === name);
      return `${t('journal.accounts')} · ${key ? accounts(tax.name)[key] : name}`;
    }
    if (subject === 'bulk_change')
      return t(`bulk.past.kinds.${name as StepKind}`);
    return subject === 'import'
      ? t(`activity.imports.${name as ImportKind}`)
      : name;
  }

  return {
    title,
    deed: ({action, staffName, importId, bulkChangeId}: ActivityEvent) => {
      const deed = t(`activity.actions.${action}`, {name: staffName});
      if (bulkChangeId) return t('bulk.past.deed', {deed});
      return importId ? t('activity.byImport', {deed}) : deed;
    },
    when: ({at}: ActivityEvent) => format.dateTime(at),
    total: ({document}: ActivityEvent) =>
      document && hasTotal(document)
        ? format.amount(document.total)
        : undefined,
    marks: ({marks, name, document}: ActivityEvent) =>
      marks.map(mark =>
        t(`activity.marks.${mark}`, {
          number: name,
          date: document && format.date(document.date),
          name: document?.salespersonName,
        }),
      ),
  };
}
