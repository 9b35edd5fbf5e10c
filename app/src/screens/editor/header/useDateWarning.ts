import {dateProblems} from '@stockslip/core/books/periods';
import type {Draft} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {useToday} from '../../../hooks/useToday';

/** A correction, or a draft that waited, has a date that nobody chose. If Post would be refused for it, this says what to do. */
export function useDateWarning({date, replaces, ordering}: Draft) {
  const {t} = useTranslation();
  const format = useFormat();
  const session = useSession();
  const today = useToday();
  const {closedThrough, backdateDays} = session.company;

  if (ordering) return undefined;
  if (closedThrough && (date ?? today) <= closedThrough)
    return t('drafts.date.closed', {date: format.date(closedThrough)});
  return date &&
    dateProblems(session, date, today).date === 'over_backdate_limit'
    ? t(`drafts.date.${replaces ? 'oldCorrection' : 'old'}`, {
        days: backdateDays,
      })
    : undefined;
}
