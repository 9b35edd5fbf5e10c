import type {Draft} from '@stockslip/core/drafts/draft';
import type {Objections} from '@stockslip/core/drafts/objections';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/Notice';
import {useErrorText} from '../../../hooks/useErrorText';
import {useEditor} from '../editorContext';
import {Fact} from '../Fact';
import {Problem} from '../Problem';
import {FIELD_OF_REFUSAL, useFieldObjection} from '../useObjectionText';

const INSPECTION_TONES = {
  in_progress: 'caution',
  partial: 'caution',
  complete: 'good',
} as const;

export const hasNotices = (draft: Draft, {whole, fields}: Objections) =>
  draft.sendState === 'waiting' ||
  [
    whole,
    fields.lines,
    draft.inspection,
    draft.source,
    draft.memberCard,
    draft.note.trim(),
  ].some(Boolean);

/** Where the draft stands, and what has been set behind More. */
export function DraftNotices() {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const objection = useFieldObjection();
  const {draft, objections} = useEditor();
  const {sendState, inspection, source, memberCard, note} = draft;
  const {whole} = objections;

  return (
    <View className="gap-1.5">
      {whole && !FIELD_OF_REFUSAL[whole.code] && (
        <Notice tone="bad" message={errorText(whole)} />
      )}
      <Problem label={t('common.total')} message={objection('lines')} />
      {sendState === 'waiting' && (
        <Fact
          icon="cloud-offline-outline"
          tone="caution"
          text={t('editor.waiting')}
        />
      )}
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
      {memberCard && (
        <Fact
          icon="card-outline"
          text={t('editor.withCard', {cardNo: memberCard.cardNo})}
        />
      )}
      {note.trim() !== '' && <Fact icon="chatbox-outline" text={note.trim()} />}
    </View>
  );
}
