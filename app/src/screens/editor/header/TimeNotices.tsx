import {earlierPlaceOf, lackingBooks} from '@stockslip/core/drafts/count';
import type {Draft} from '@stockslip/core/drafts/draft';
import {asNewDocument} from '@stockslip/core/drafts/header';
import {isCount} from '@stockslip/core/drafts/lines';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {useFormat} from '../../../hooks/useFormat';
import {useOnline} from '../../../hooks/useOnline';
import {useSession} from '../../../hooks/useSession';
import {useToday} from '../../../hooks/useToday';
import {Fact} from '../Fact';
import {useMoveDraft} from './useMoveDraft';

const isEarlierCount = (draft: Draft, today: string) =>
  isCount(draft.type) && earlierPlaceOf(draft, today) !== undefined;

export const hasTimeNotices = (draft: Draft, today: string) =>
  draft.sendState === 'waiting' ||
  Boolean((draft.waitingSince && draft.dateStamped) || draft.replaces) ||
  isEarlierCount(draft, today);

/** Says so when a draft will not go into the books as of now. */
export function TimeNotices({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const online = useOnline();
  const {staff} = useSession();
  const move = useMoveDraft();
  const {date, dateStamped, replaces, sendState, refusal, waitingSince} = draft;
  // A linked return stays with whoever made the sale.
  const salesperson = draft.source ? draft.salesperson : staff;

  return (
    <>
      {replaces && (
        <>
          <Notice
            message={t(
              `editor.correction.${date === replaces.date ? 'inPlace' : 'redated'}`,
              {number: replaces.number},
            )}
          />
          <Button
            label={t('editor.correction.makeNew')}
            variant="ghost"
            onPress={() => move(current => asNewDocument(current, salesperson))}
            className="-my-1.5"
          />
        </>
      )}
      {sendState === 'waiting' && !refusal && (
        <Fact
          icon="cloud-offline-outline"
          tone="caution"
          text={t('editor.waiting')}
        />
      )}
      {waitingSince && dateStamped && !draft.ordering ? (
        <Fact
          icon="time-outline"
          text={t('editor.bookedAsOf', {time: format.dateTime(waitingSince)})}
        />
      ) : null}
      {date && isEarlierCount(draft, today) ? (
        <Fact
          icon="calendar-outline"
          text={t(
            `editor.count.${online || lackingBooks(draft).length === 0 ? 'earlier' : 'earlierOffline'}`,
            {date: format.date(date)},
          )}
        />
      ) : null}
    </>
  );
}
