import {dayIn} from '@stockslip/core/dates/calendar';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import type {Action} from '../../components/buttons/action';
import type {DraftEntry} from '../../features/drafts/draftsReducer';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import {useDeleteDraft} from '../../parts/drafts/useDeleteDraft';
import {useRefusalText} from '../../parts/drafts/useOutcomeText';

const STATUS_TONES = {
  notSaved: 'bad',
  refused: 'bad',
  conflict: 'bad',
  changed: 'bad',
  unanswered: 'caution',
  waiting: 'caution',
  handedOver: 'accent',
  in_progress: 'accent',
  partial: 'caution',
  complete: 'good',
} as const;

/** The one thing most worth knowing about it. */
function stateOf({draft, save}: DraftEntry) {
  if (save === 'failed') return 'notSaved';
  if (draft.handedOver) return 'handedOver';
  if (draft.refusal) return 'refused';
  if (draft.sendState === 'unsent' && draft.waitingSince) return 'changed';
  return draft.sendState === 'unsent'
    ? draft.inspection?.state
    : draft.sendState;
}

/** What a draft's row tells and offers, as a card or in a table. */
export function useDraftRow() {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {timeZone} = useSession().company;
  const refusalText = useRefusalText();
  const askAndDelete = useDeleteDraft();

  return {
    statusOf(entry: DraftEntry) {
      const state = stateOf(entry);
      return (
        state && {label: t(`drafts.status.${state}`), tone: STATUS_TONES[state]}
      );
    },
    savedText({draft: {savedAt}}: DraftEntry) {
      const savedOn = dayIn(timeZone, new Date(savedAt));
      return savedOn === today
        ? format.time(savedAt)
        : format.monthDay(savedOn);
    },
    refusalOf(entry: DraftEntry) {
      const {draft} = entry;
      return (
        stateOf(entry) === 'refused' &&
        draft.refusal && (
          <Text variant="caption" tone="bad">
            {refusalText({draft, error: draft.refusal})}
          </Text>
        )
      );
    },
    actionsOf: ({draft}: DraftEntry): Action[] => [
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => askAndDelete(draft),
      },
    ],
  };
}
