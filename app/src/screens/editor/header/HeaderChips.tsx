import {
  documentTypes,
  hasField,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {setRefund} from '@stockslip/core/drafts/header';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useEditor} from '../editorContext';
import {Problem} from '../Problem';
import {useFieldObjection} from '../useObjectionText';
import {DateChip} from './DateChip';
import {MoreSheet} from './MoreSheet';
import {PlaceSheet} from './PlaceSheet';

const BEHIND_MORE = [
  ['salespersonId', 'salesperson'],
  ['memberCardId', 'memberCard'],
  ['sourceId', 'source'],
  ['note', 'note'],
] as const;

/** A transfer shows both its ends on a card, and goods choose their account at checkout. */
function placeOnChip(type: DocumentType) {
  if (hasField(type, 'toWarehouseId') || hasField(type, 'toAccountId'))
    return undefined;
  return documentTypes[type].stock ? 'warehouse' : 'account';
}

export function HeaderChips() {
  'use memo';
  const {t} = useTranslation();
  const {draft, edit} = useEditor();
  const objection = useFieldObjection();
  const [sheet, setSheet] = useState<'place' | 'more'>();
  const closeSheet = () => setSheet(undefined);
  const openMore = () => setSheet('more');

  const place = placeOnChip(draft.type);
  const placeLabel = t(`editor.fields.${place ?? 'account'}`);
  const placeName = (place && draft[place]?.name) ?? t('common.choose');

  return (
    <View className="gap-1.5">
      <ChipRow>
        {place && (
          <Chip
            label={placeName}
            accessibleName={t('editor.labelled', {
              label: placeLabel,
              value: placeName,
            })}
            icon={place === 'warehouse' ? 'business-outline' : 'wallet-outline'}
            invalid={Boolean(objection(`${place}Id`))}
            onPress={() => setSheet('place')}
          />
        )}
        <DateChip date={draft.date} invalid={Boolean(objection('date'))} />
        {hasField(draft.type, 'refund') && (
          <Chip
            label={t('editor.refund')}
            icon={draft.refund ? 'checkmark' : undefined}
            selected={draft.refund}
            onPress={() => edit(current => setRefund(current, !current.refund))}
          />
        )}
        <Chip
          label={t('common.more')}
          trailingIcon="chevron-down"
          invalid={BEHIND_MORE.some(([field]) => objection(field))}
          onPress={openMore}
        />
      </ChipRow>

      {place && (
        <Problem label={placeLabel} message={objection(`${place}Id`)} />
      )}
      <Problem label={t('editor.fields.date')} message={objection('date')} />
      {BEHIND_MORE.map(([field, name]) => (
        <Problem
          key={field}
          label={t(`editor.fields.${name}`)}
          message={objection(field)}
        />
      ))}

      {sheet === 'more' && <MoreSheet onClose={closeSheet} />}
      {sheet === 'place' && place && (
        <PlaceSheet place={place} title={placeLabel} onClose={closeSheet} />
      )}
    </View>
  );
}
