import type {Pieces} from '@stockslip/core/cash/cashCount';
import {worthOf} from '@stockslip/core/cash/closing';
import {cashWords} from '@stockslip/core/cash/words';
import {TEXT_LIMITS} from '@stockslip/core/checks/fields';
import {
  dec,
  fixed,
  isDecimalText,
  ZERO,
  type Decimal,
} from '@stockslip/core/numbers/decimal';
import {canPost} from '@stockslip/core/roles/permissions';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/cards/Card';
import {DetailRow} from '../../../components/cards/DetailRow';
import {Section} from '../../../components/cards/Section';
import {Chip} from '../../../components/choices/Chip';
import {Select} from '../../../components/choices/Select';
import {Notice} from '../../../components/feedback/Notice';
import {useConfirmDiscard} from '../../../components/feedback/useConfirm';
import {
  FormDecimalField,
  FormSelect,
  FormTextField,
  useField,
} from '../../../components/form/fields';
import {DecimalField} from '../../../components/inputs/DecimalField';
import {Columns} from '../../../components/screen/Columns';
import {Screen} from '../../../components/screen/Screen';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {useWide} from '../../../hooks/useLayout';
import {useSession} from '../../../hooks/useSession';
import {useStaffNames} from '../../../sync/useLists';
import {DifferenceNotice} from './DifferenceNotice';
import {ExpectedCard} from './ExpectedCard';
import {PiecesSheet} from './PiecesSheet';
import {useBooks} from './useBooks';
import {useClosingForm, type ClosingProps} from './useClosingForm';

interface Props extends ClosingProps {
  header: (mayLeave: () => Promise<boolean>) => ReactNode;
}

const figureIn = (text?: string | null) =>
  text && isDecimalText(text) ? dec(text) : undefined;

export function ClosingForm({header, ...closing}: Props) {
  const {account, replacesId} = closing;
  const {t} = useTranslation();
  const words = cashWords[useLanguage()];
  const format = useFormat();
  const wide = useWide();
  const confirmDiscard = useConfirmDiscard();
  const {roles} = useSession().staff;
  const books = useBooks(account.id, replacesId);
  const {form, targets, personId, setPerson} = useClosingForm(closing, books);
  const {control, setValue, watch, submit, busy, unsaved} = form;
  const people = useStaffNames().filter(
    ({id, active}) => active || id === personId,
  );
  const [countingPieces, setCountingPieces] = useState(false);
  const countedField = useField({control, name: 'counted'});
  const counted = figureIn(watch('counted'));
  const banked = figureIn(watch('banked')) ?? ZERO;
  const float = figureIn(books.expected?.opening) ?? ZERO;

  const edited = {
    shouldDirty: true,
    shouldValidate: form.formState.isSubmitted,
  };
  const bank = (amount: Decimal) =>
    setValue('banked', fixed(amount, 'amount'), edited);
  function count(text: string, pieces: Pieces[]) {
    setValue('pieces', pieces);
    countedField.onChange(text);
  }

  return (
    <Screen
      title={t('cash.title')}
      span="page"
      unsaved={unsaved}
      onRefresh={books.refetch}
      footer={
        <Button
          label={t(replacesId ? 'cash.postCorrection' : 'cash.title')}
          icon="lock-closed-outline"
          busy={busy}
          submits
          onPress={submit}
        />
      }
    >
      {header(async () => !unsaved || confirmDiscard())}
      {replacesId ? <Notice message={t('cash.correcting')} /> : null}
      <Columns>
        <ExpectedCard account={account} books={books} />
        <>
          <Section title={t('cash.count')}>
            <DecimalField
              ref={countedField.ref}
              money
              autoFocus={wide}
              label={words.counted}
              value={String(countedField.value)}
              error={countedField.error}
              onChange={text => count(text, [])}
            />
            {account.cash && (
              <Button
                variant="secondary"
                icon="cash-outline"
                label={t('cash.byPieces')}
                onPress={() => setCountingPieces(true)}
              />
            )}
            {counted && books.expected && (
              <DifferenceNotice
                difference={counted.minus(books.expected.expected)}
              />
            )}
          </Section>

          {!replacesId && targets.length > 0 && (
            <Section title={t('cash.banking')}>
              <FormDecimalField
                control={control}
                name="banked"
                money
                optional
                label={t('cash.banked')}
              />
              {counted?.gt(ZERO) && (
                <View className="-my-1 flex-row flex-wrap gap-x-2">
                  {float.gt(ZERO) && float.lt(counted) && (
                    <Chip
                      label={t('cash.leave', {amount: format.money(float)})}
                      selected={banked.plus(float).eq(counted)}
                      onPress={() => bank(counted.minus(float))}
                    />
                  )}
                  <Chip
                    label={t('cash.all')}
                    selected={banked.eq(counted)}
                    onPress={() => bank(counted)}
                  />
                </View>
              )}
              {banked.gt(ZERO) && (
                <FormSelect
                  control={control}
                  name="toAccountId"
                  label={t('cash.into')}
                  options={targets.map(({id, name}) => ({
                    value: id,
                    label: name,
                  }))}
                />
              )}
              {counted?.gte(banked) && (
                <Card>
                  <DetailRow
                    strong
                    label={words.stays}
                    value={format.money(counted.minus(banked))}
                  />
                </Card>
              )}
            </Section>
          )}

          {canPost(roles, 'cash_count') && people.length > 1 && (
            <Select
              label={t('cash.person')}
              options={people.map(({id, name}) => ({value: id, label: name}))}
              value={personId}
              onChange={setPerson}
            />
          )}
          <FormTextField
            control={control}
            name="note"
            label={t('documents.note')}
            maxLength={TEXT_LIMITS.note}
          />
        </>
      </Columns>
      {countingPieces && (
        <PiecesSheet
          pieces={watch('pieces') ?? []}
          onDone={pieces => count(fixed(worthOf(pieces), 'amount'), pieces)}
          onClose={() => setCountingPieces(false)}
        />
      )}
    </Screen>
  );
}
