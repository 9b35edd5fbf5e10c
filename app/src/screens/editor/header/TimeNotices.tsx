import {earlierPlaceOf} from '@stockslip/core/drafts/count';
import type {Draft} from '@stockslip/core/drafts/draft';
import {asNewDocument} from '@stockslip/core/drafts/header';
import {isCount} from '@stockslip/core/drafts/lines';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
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
  Boolean(draft.waitingSince || draft.replaces) ||
  isEarlierCount(draft, today);

/** Says so when a draft will not go into the books as of now. */
export function TimeNotices({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const online = useOnline();
  const {staff} = useSession();
  const move = useMoveDraft();
  const {date, replaces, sendState, refusal, waitingSince} = draft;

  return (
    <>
      {replaces && (
        <Notice
          message={t(
            `editor.correction.${date === replaces.date ? 'inPlace' : 'redated'}`,
            {number: replaces.number},
          )}
          action={{
            label: t('editor.correction.makeNew'),
            onPress: () => move(current => asNewDocument(current, staff)),
          }}
        />
      )}
      {sendState === 'waiting' && !refusal && (
        <Fact
          icon="cloud-offline-outline"
          tone="caution"
          text={t('editor.waiting')}
        />
      )}
      {waitingSince && date !== replaces?.date ? (
        <Fact
          icon="time-outline"
          text={t('editor.bookedAsOf', {time: format.dateTime(waitingSince)})}
        />
      ) : null}
      {isEarlierCount(draft, today) && (
        <Fact
          icon="calendar-outline"
          text={t(`editor.count.${online ? 'earlier' : 'earlierOffline'}`)}
        />
      )}
    </>
  );
}
