import type {Pieces} from '@stockslip/core/cash/cashCount';
import {worthOf} from '@stockslip/core/cash/closing';
import {cashWords} from '@stockslip/core/cash/words';
import {
  dec,
  fixed,
  isDecimalText,
  ZERO,
  type Decimal,
} from '@stockslip/core/numbers/decimal';
import type {Account} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {Section} from '../../components/cards/Section';
import {Chip} from '../../components/choices/Chip';
import {
  FormDecimalField,
  FormSelect,
  useField,
} from '../../components/form/fields';
import {DecimalField} from '../../components/inputs/DecimalField';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useWide} from '../../hooks/useLayout';
import {DifferenceNotice} from './DifferenceNotice';
import {PiecesSheet} from './PiecesSheet';
import {shouldHold, type Books} from './useBooks';
import type {useClosingForm} from './useClosingForm';

const PROMPTS = {
  bank: {title: 'cash.banking', amount: 'cash.banked', all: 'cash.all'},
  handIn: {
    title: 'settleVan.handingIn',
    amount: 'settleVan.handedIn',
    all: 'settleVan.handInAll',
  },
} as const;

interface Props {
  form: ReturnType<typeof useClosingForm>['form'];
  account: Account;
  books: Books;
  /** The accounts that some of the cash may go to. */
  targets: Account[];
  moves: keyof typeof PROMPTS;
}

const figureIn = (text?: string | null) =>
  text && isDecimalText(text) ? dec(text) : undefined;

/** What was counted, and how much of it is taken out. */
export function CashFields({form, account, books, targets, moves}: Props) {
  const {t} = useTranslation();
  const words = cashWords[useLanguage()];
  const format = useFormat();
  const wide = useWide();
  const says = PROMPTS[moves];
  const {control, setValue, watch} = form;
  const [countingPieces, setCountingPieces] = useState(false);
  const countedField = useField({control, name: 'counted'});
  const counted = figureIn(watch('counted'));
  const banked = figureIn(watch('banked')) ?? ZERO;
  const due = shouldHold(books);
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
        {counted && due && <DifferenceNotice difference={counted.minus(due)} />}
      </Section>

      {targets.length > 0 && (
        <Section title={t(says.title)}>
          <FormDecimalField
            control={control}
            name="banked"
            money
            optional
            label={t(says.amount)}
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
                label={t(says.all)}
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

      {countingPieces && (
        <PiecesSheet
          pieces={watch('pieces') ?? []}
          onDone={pieces => count(fixed(worthOf(pieces), 'amount'), pieces)}
          onClose={() => setCountingPieces(false)}
        />
      )}
    </>
  );
}
