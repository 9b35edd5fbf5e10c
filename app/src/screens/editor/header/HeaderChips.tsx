import {shiftDay} from '@stockslip/core/dates/calendar';
import {documentTypes, hasField} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import {setDate, setRefund} from '@stockslip/core/drafts/header';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useDatePicker} from '../../../components/useDatePicker';
import {useFormat} from '../../../hooks/useFormat';
import {useToday} from '../../../hooks/useToday';
import {useEditor} from '../editorContext';
import {Problem} from '../Problem';
import {useFieldObjection} from '../useObjectionText';
import {MoreSheet} from './MoreSheet';
import {PlaceSheet} from './PlaceSheet';

const BEHIND_MORE = [
  ['salespersonId', 'salesperson'],
  ['memberCardId', 'memberCard'],
  ['sourceId', 'source'],
  ['note', 'note'],
] as const;

/** A transfer shows both its ends on a card, and goods choose their account at checkout. */
function placeOnChip({type}: Draft) {
  if (hasField(type, 'toWarehouseId') || hasField(type, 'toAccountId'))
    return undefined;
  return documentTypes[type].stock ? 'warehouse' : 'account';
}

export function HeaderChips() {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {draft, edit} = useEditor();
  const objection = useFieldObjection();
  const {pickDate, datePicker} = useDatePicker();
  const [sheet, setSheet] = useState<'place' | 'more'>();
  const closeSheet = () => setSheet(undefined);
  const openMore = () => setSheet('more');

  const place = placeOnChip(draft);
  const placeLabel = t(`editor.fields.${place ?? 'account'}`);
  const placeName = (place && draft[place]?.name) ?? t('common.choose');
  const day = draft.date ?? today;
  const dayName = day === today ? t('common.today') : format.date(day);
  const dateLabel = t('editor.fields.date');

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
        <Chip
          label={dayName}
          accessibleName={t('editor.labelled', {
            label: dateLabel,
            value: dayName,
          })}
          icon="calendar-outline"
          invalid={Boolean(objection('date'))}
          onPress={() =>
            pickDate({
              title: dateLabel,
              value: day,
              max: shiftDay(today, 1),
              onPick: date => edit(current => setDate(current, date)),
            })
          }
        />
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
      <Problem label={dateLabel} message={objection('date')} />
      {BEHIND_MORE.map(([field, name]) => (
        <Problem
          key={field}
          label={t(`editor.fields.${name}`)}
          message={objection(field)}
        />
      ))}

      {datePicker}
      {sheet === 'more' && <MoreSheet onClose={closeSheet} />}
      {sheet === 'place' && place && (
        <PlaceSheet place={place} title={placeLabel} onClose={closeSheet} />
      )}
    </View>
  );
}
