import type {ActivitySubject} from '@stockslip/core/activity/events';
import type {ActivityEvent} from '@stockslip/core/api/activity';
import type {Destination} from '../../navigation/directory';
import type {ScreenName} from '../../navigation/params';

const SCREENS: Partial<Record<ActivitySubject, ScreenName>> = {
  document: 'DocumentDetail',
  order: 'OrderDetail',
  product: 'ProductDetail',
  bulk_change: 'PastBulkChange',
  partner: 'PartnerDetail',
  card: 'MemberDetail',
};

/** The screen of what an event was about. */
export function subjectOf(
  {subject, subjectId: id, importId}: ActivityEvent,
  title: string,
): Destination {
  if (subject === 'import') return {name: 'PastImport', params: {id}};
  const name = SCREENS[subject];
  // A record that an import made is gone if that was undone, but its history stays.
  return name && !importId
    ? {name, params: {id}}
    : {name: 'History', params: {id, name: title}};
}
