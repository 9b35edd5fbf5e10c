import {
  documentTypes,
  hasField,
  takesDamaged,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {setRefund} from '@stockslip/core/drafts/header';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/choices/Chip';
import {ChipRow} from '../../../components/choices/ChipRow';
import {useWide} from '../../../hooks/useLayout';
import {useEditor} from '../editorContext';
import {DueDateChip} from '../orders/DueDateChip';
import {Problem} from '../Problem';
import {useFieldError} from '../useInlineErrorText';
import {DamagedChip} from './DamagedChip';
import {DateChip} from './DateChip';
import {MoreSheet} from './MoreSheet';
import {PlaceChip} from './PlaceChip';
import {ReasonChips} from './ReasonChips';
import {useDateWarning} from './useDateWarning';

const BEHIND_MORE = [
  ['salespersonId', 'salesperson'],
  ['memberCardId', 'memberCard'],
  ['sourceId', 'source'],
  ['reference', 'reference'],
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
  const inlineError = useFieldError();
  const dateProblem = useDateWarning(draft) ?? inlineError('date');
  const [moreOpen, setMoreOpen] = useState(false);
  const wide = useWide();
  const reference = draft.reference.trim();
  const place = placeOnChip(draft.type);
  const chosen = place === 'warehouse' ? draft.warehouse : draft.account;

  return (
    <View className="gap-1.5">
      {/* With the gutter, a sale's three chips fit in one row at 360 points. */}
      <View className={wide ? undefined : '-mr-4'}>
        <ChipRow wraps>
          {takesDamaged(draft.type) && <DamagedChip />}
          {place && (
            <PlaceChip
              place={place}
              chosen={chosen}
              invalid={Boolean(inlineError(`${place}Id`))}
            />
          )}
          {draft.ordering ? (
            <DueDateChip dueDate={draft.ordering.dueDate} />
          ) : (
            <DateChip date={draft.date} invalid={Boolean(dateProblem)} />
          )}
          {hasField(draft.type, 'refund') && (
            <Chip
              label={t('editor.refund')}
              icon={draft.refund ? 'checkmark' : undefined}
              selected={draft.refund}
              onPress={() =>
                edit(current => setRefund(current, !current.refund))
              }
            />
          )}
          {wide && (
            <Chip
              label={
                reference
                  ? t('editor.withReference', {reference})
                  : t('editor.fields.reference')
              }
              icon="pricetag-outline"
              invalid={Boolean(inlineError('reference'))}
              onPress={() => setMoreOpen(true)}
            />
          )}
          <Chip
            label={t('common.more')}
            trailingIcon="chevron-down"
            invalid={BEHIND_MORE.some(([field]) => inlineError(field))}
            onPress={() => setMoreOpen(true)}
          />
        </ChipRow>
      </View>

      {place && (
        <Problem
          label={t(`editor.fields.${place}`)}
          message={inlineError(`${place}Id`)}
        />
      )}
      <Problem label={t('editor.fields.date')} message={dateProblem} />
      {BEHIND_MORE.map(([field, name]) => (
        <Problem
          key={field}
          label={t(`editor.fields.${name}`)}
          message={inlineError(field)}
        />
      ))}

      {hasField(draft.type, 'reason') && <ReasonChips />}
      {moreOpen && <MoreSheet onClose={() => setMoreOpen(false)} />}
    </View>
  );
}
