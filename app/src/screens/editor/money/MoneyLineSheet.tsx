import * as field from '@stockslip/core/checks/fields';
import {documentTypes} from '@stockslip/core/documents/types';
import type {MoneyLine, Named} from '@stockslip/core/drafts/draft';
import {chosenRate} from '@stockslip/core/drafts/lineRates';
import {putMoneyLine} from '@stockslip/core/drafts/lines';
import {
  categoriesFor,
  rateForCategory,
  type Rated,
} from '@stockslip/core/drafts/moneyLines';
import {dec} from '@stockslip/core/numbers/decimal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Chip} from '../../../components/choices/Chip';
import {moneyAsTyped} from '../../../parts/records/figures';
import {useLists} from '../../../sync/useLists';
import {useEditor} from '../editorContext';
import {KeypadFields} from '../keypad/KeypadFields';
import {KeypadSheet} from '../keypad/KeypadSheet';
import {typed} from '../keypad/keys';
import {RateChips} from '../keypad/RateChips';
import {RecordChips} from '../keypad/RecordChips';
import {useAmountLabel} from '../keypad/useAmountLabel';
import {useKeypadForm} from '../keypad/useKeypadForm';
import {Problem} from '../Problem';
import {useTaxSetup} from '../usePricing';
import {purposeOf} from './purpose';

interface Props {
  line: MoneyLine;
  onRemove?: () => void;
  onClose: () => void;
}

const amountForm = z.object({amount: typed(field.positiveAmount)});

export function MoneyLineSheet({line, onRemove, onClose}: Props) {
  const {t} = useTranslation();
  const lists = useLists();
  const {draft, edit} = useEditor();
  const [category, setCategory] = useState(line.category);
  const [account, setAccount] = useState(line.account ?? draft.account);
  const tax = useTaxSetup();
  const [{taxRate, followsRate}, setRate] = useState<Rated>(line);
  const amountLabel = useAmountLabel({taxRate});
  const [tried, setTried] = useState(false);

  const row = documentTypes[draft.type];
  const needsCategory = row.line === 'spent';
  const categories = categoriesFor(draft, lists.categories);
  const recordOf = (named: Named | null) =>
    lists.categories.find(({id}) => id === named?.id);
  const accounts = lists.accounts.filter(({active}) => active);

  const opening = moneyAsTyped(line.amount);
  const form = useKeypadForm({
    schema: amountForm,
    defaultValues: {amount: opening},
    money: true,
    first: 'amount',
    onSubmit({amount}) {
      setTried(true);
      if (needsCategory && !category) return;
      const ownAccount = account?.id === draft.account?.id ? null : account;
      const filledIn =
        line.filledIn && !category && dec(amount).eq(line.amount);
      edit(current =>
        putMoneyLine(current, {
          ...line,
          amount,
          category,
          account: ownAccount,
          filledIn,
          taxRate,
          followsRate,
        }),
      );
      onClose();
    },
  });

  // A category makes the line other income, so an amount filled in from the partner's debt no longer applies.
  function chooseCategory(chosen: Named | null) {
    setCategory(chosen);
    setRate(rated => rateForCategory(rated, recordOf(chosen), tax));
    if (!line.filledIn) return;
    const {amount} = form.texts;
    if (chosen && !category && amount === opening) form.set('amount', '');
    if (!chosen && !amount) form.set('amount', opening);
  }

  return (
    <KeypadSheet
      title={t(`editor.money.${purposeOf(draft)}.title`)}
      form={{...form, unsaved: form.unsaved || tried}}
      onRemove={onRemove}
      onClose={onClose}
    >
      <KeypadFields fields={[form.field('amount', amountLabel)]} />
      {tried && needsCategory && !category && (
        <Problem message={t('editor.needsCategory')} />
      )}
      {categories.length > 0 && !line.card && (
        <RecordChips
          label={t('editor.fields.category')}
          records={categories}
          value={category}
          onChange={chooseCategory}
        >
          {!needsCategory && (
            <Chip
              label={t(`editor.money.${purposeOf(draft)}.line`)}
              selected={!category}
              onPress={() => chooseCategory(null)}
            />
          )}
        </RecordChips>
      )}
      {category && (
        <RateChips
          labelled
          value={taxRate}
          onChange={id => setRate(chosenRate(tax, recordOf(category), id))}
        />
      )}
      {row.line === 'settled' && accounts.length > 1 && (
        <RecordChips
          label={t('editor.fields.account')}
          icon="wallet-outline"
          records={accounts}
          value={account}
          onChange={setAccount}
        />
      )}
    </KeypadSheet>
  );
}
