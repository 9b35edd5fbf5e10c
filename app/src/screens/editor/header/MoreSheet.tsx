import {TEXT_LIMITS} from '@stockslip/core/checks/fields';
import {hasField} from '@stockslip/core/documents/types';
import {namedOf, type Draft} from '@stockslip/core/drafts/draft';
import {setMemberCard} from '@stockslip/core/drafts/header';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Select} from '../../../components/choices/Select';
import {PickerField} from '../../../components/inputs/PickerField';
import {TextField} from '../../../components/inputs/TextField';
import {Sheet} from '../../../components/overlays/Sheet';
import {usePermissions} from '../../../hooks/usePermissions';
import {MemberCardPicker} from '../../../parts/members/MemberCardPicker';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useStaffNames} from '../../../sync/useLists';
import {useEditor} from '../editorContext';
import {useFieldError} from '../useInlineErrorText';
import {SourceSheet} from './SourceSheet';

/** The header fields that most documents leave as they are. */
export function MoreSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {draft, edit} = useEditor();
  const inlineError = useFieldError();
  const [picking, setPicking] = useState<'card' | 'source'>();
  const stopPicking = () => setPicking(undefined);

  const {type, salesperson, memberCard, source, reference, note} = draft;
  const staff = [
    salesperson,
    ...useStaffNames().filter(
      ({id, active, onlyReads}) =>
        active && !onlyReads && id !== salesperson.id,
    ),
  ];

  function chooseSalesperson(id: string) {
    const chosen = staff.find(member => member.id === id);
    if (chosen) edit(current => ({...current, salesperson: namedOf(chosen)}));
  }
  const chooseCard = (card: Draft['memberCard']) =>
    edit(current => setMemberCard(current, card));

  return (
    <Sheet
      visible
      title={t('editor.details')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Select
        label={t('editor.fields.salesperson')}
        options={staff.map(({id, name}) => ({value: id, label: name}))}
        value={salesperson.id}
        error={inlineError('salespersonId')}
        onChange={chooseSalesperson}
      />
      {hasField(type, 'memberCardId') &&
        can('useMemberCards') &&
        !draft.ordering && (
          <PickerField
            label={t('editor.fields.memberCard')}
            value={joinNotes(memberCard?.cardNo, memberCard?.holder)}
            placeholder={t('common.none')}
            error={inlineError('memberCardId')}
            onPress={() => setPicking('card')}
          />
        )}
      {hasField(type, 'sourceId') && (
        <PickerField
          label={t('editor.fields.source')}
          value={source?.number}
          placeholder={t('common.none')}
          error={inlineError('sourceId')}
          onPress={() => setPicking('source')}
        />
      )}
      <TextField
        label={t('editor.fields.reference')}
        hint={t(
          `editor.referenceHint.${hasField(type, 'taxes') && !draft.ordering ? 'supplier' : 'other'}`,
        )}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={TEXT_LIMITS.code}
        value={reference}
        error={inlineError('reference')}
        onChangeText={text => edit(current => ({...current, reference: text}))}
      />
      <TextField
        label={t('editor.fields.note')}
        multiline
        maxLength={TEXT_LIMITS.note}
        value={note}
        error={inlineError('note')}
        onChangeText={text => edit(current => ({...current, note: text}))}
      />

      {picking === 'card' && (
        <MemberCardPicker
          visible
          none={{label: t('common.none'), onPick: () => chooseCard(null)}}
          onPick={chooseCard}
          onClose={stopPicking}
        />
      )}
      {picking === 'source' && <SourceSheet onClose={stopPicking} />}
    </Sheet>
  );
}
