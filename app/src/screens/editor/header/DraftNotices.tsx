import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/feedback/Notice';
import {useErrorText} from '../../../hooks/useErrorText';
import {useWide} from '../../../hooks/useLayout';
import {useToday} from '../../../hooks/useToday';
import {useEditor} from '../editorContext';
import {Fact} from '../Fact';
import {Problem} from '../Problem';
import {FIELD_OF_REFUSAL, useFieldError} from '../useInlineErrorText';
import {hasTimeNotices, TimeNotices} from './TimeNotices';

const INSPECTION_TONES = {
  in_progress: 'caution',
  partial: 'caution',
  complete: 'good',
} as const;

/** A wide window has it on a chip. */
function useReferenceToTell() {
  const {reference} = useEditor().draft;
  return useWide() ? '' : reference.trim();
}

export function useHasNotices() {
  const reference = useReferenceToTell();
  const {
    draft,
    inlineErrors: {whole, fields},
  } = useEditor();
  return (
    hasTimeNotices(draft, useToday()) ||
    [
      whole,
      fields.lines,
      draft.inspection,
      draft.source,
      draft.delivers,
      draft.ordering?.edits,
      draft.memberCard,
      reference,
      draft.note.trim(),
    ].some(Boolean)
  );
}

/** Where the draft stands, and what has been set behind More. */
export function DraftNotices() {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const inlineError = useFieldError();
  const {draft, inlineErrors} = useEditor();
  const {inspection, source, delivers, ordering, memberCard, note} = draft;
  const reference = useReferenceToTell();
  const {whole} = inlineErrors;

  return (
    <View className="gap-1.5">
      {whole && !FIELD_OF_REFUSAL[whole.code] && (
        <Notice tone="bad" message={errorText(whole)} />
      )}
      <Problem label={t('common.total')} message={inlineError('lines')} />
      <TimeNotices draft={draft} />
      {inspection && (
        <Fact
          icon="checkmark-done-outline"
          tone={INSPECTION_TONES[inspection.state]}
          text={t(`editor.inspection.${inspection.state}`)}
        />
      )}
      {source && (
        <Fact icon="link-outline" text={t('editor.source.linked', source)} />
      )}
      {delivers && (
        <Fact icon="clipboard-outline" text={t('orders.delivers', delivers)} />
      )}
      {ordering?.edits && (
        <Fact
          icon="clipboard-outline"
          text={t('orders.edits', ordering.edits)}
        />
      )}
      {memberCard && (
        <Fact
          icon="card-outline"
          text={t('editor.withCard', {cardNo: memberCard.cardNo})}
        />
      )}
      {reference !== '' && (
        <Fact
          icon="pricetag-outline"
          text={t('editor.withReference', {reference})}
        />
      )}
      {note.trim() !== '' && <Fact icon="chatbox-outline" text={note.trim()} />}
    </View>
  );
}
