import {dayIn} from '@stockslip/core/dates/calendar';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {Text} from '../../components/basics/Text';
import {ListRow} from '../../components/lists/ListRow';
import {SwipeRow} from '../../components/lists/SwipeRow';
import type {DraftEntry} from '../../features/drafts/draftsReducer';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import {useAppNavigation} from '../../navigation/types';
import {documentLooks} from '../../parts/documents/documentLooks';
import {useDeleteDraft} from '../../parts/drafts/useDeleteDraft';
import {useRefusalText} from '../../parts/drafts/useOutcomeText';
import {useDraftTitle} from './useDraftTitle';

const STATUS_TONES = {
  notSaved: 'bad',
  refused: 'bad',
  conflict: 'bad',
  unanswered: 'caution',
  waiting: 'caution',
  handedOver: 'accent',
  in_progress: 'accent',
  partial: 'caution',
  complete: 'good',
} as const;

/** The one thing most worth knowing about it. */
function statusOf({draft, save}: DraftEntry) {
  if (save === 'failed') return 'notSaved';
  if (draft.handedOver) return 'handedOver';
  if (draft.refusal) return 'refused';
  return draft.sendState === 'unsent'
    ? draft.inspection?.state
    : draft.sendState;
}

export const DraftRow = memo(function DraftRow({entry}: {entry: DraftEntry}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const refusalText = useRefusalText();
  const navigation = useAppNavigation();
  const askAndDelete = useDeleteDraft();
  const {draft} = entry;
  const {title, subtitle, total} = useDraftTitle(draft);
  const status = statusOf(entry);
  const savedOn = dayIn(useSession().company.timeZone, new Date(draft.savedAt));

  return (
    <SwipeRow
      label={title}
      actions={[
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => askAndDelete(draft),
        },
      ]}
    >
      <ListRow
        bare
        icon={documentLooks[draft.type].icon}
        iconTone={documentLooks[draft.type].tone}
        title={title}
        subtitle={subtitle}
        badge={
          status && (
            <Badge
              label={t(`drafts.status.${status}`)}
              tone={STATUS_TONES[status]}
            />
          )
        }
        value={total}
        valueNote={
          savedOn === today
            ? format.time(draft.savedAt)
            : format.monthDay(savedOn)
        }
        onPress={() => navigation.navigate('Editor', {draftId: draft.id})}
      >
        {status === 'refused' && draft.refusal && (
          <Text variant="caption" tone="bad">
            {refusalText({draft, error: draft.refusal})}
          </Text>
        )}
      </ListRow>
    </SwipeRow>
  );
});
