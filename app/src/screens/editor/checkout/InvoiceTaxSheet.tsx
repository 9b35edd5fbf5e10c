import * as field from '@stockslip/core/checks/fields';
import {amountAtRate} from '@stockslip/core/documents/tax';
import {draftFigures, setStatedTaxes} from '@stockslip/core/drafts/figures';
import {correctable} from '@stockslip/core/drafts/statedTaxes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {DetailRow} from '../../../components/cards/DetailRow';
import {useFormat} from '../../../hooks/useFormat';
import {useTax} from '../../../hooks/useTax';
import {moneyAsTyped} from '../../../parts/records/figures';
import {useEditor} from '../editorContext';
import {KeypadFields} from '../keypad/KeypadFields';
import {KeypadSheet} from '../keypad/KeypadSheet';
import {typed} from '../keypad/keys';
import {useKeypadForm} from '../keypad/useKeypadForm';

/** Takes each rate's tax as the supplier's invoice states it. */
export function InvoiceTaxSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {name, rateLabel} = useTax();
  const {draft, figures, edit} = useEditor();
  const [rates] = useState(correctable(figures.taxes));
  const byRate = <Value,>(valueOf: (rate: (typeof rates)[number]) => Value) =>
    Object.fromEntries(rates.map(rate => [rate.taxRateId, valueOf(rate)]));

  const schema = z.object(
    byRate(rate =>
      typed(field.amount, '0').pipe(
        z
          .string()
          .refine(
            tax => amountAtRate(rate, draft.taxIncluded).gte(tax),
            'too_large',
          ),
      ),
    ),
  );
  const form = useKeypadForm({
    schema,
    defaultValues: byRate(rate => moneyAsTyped(rate.tax)),
    money: true,
    first: rates[0]!.taxRateId,
    onSubmit(taxes) {
      edit(current => setStatedTaxes(current, taxes));
      onClose();
    },
  });
  const entered = schema.safeParse(form.texts).data;

  return (
    <KeypadSheet
      title={t('editor.tax.onInvoice', {tax: name})}
      form={form}
      onClose={onClose}
    >
      <KeypadFields
        fields={rates.map(rate => form.field(rate.taxRateId, rateLabel(rate)))}
      />
      <DetailRow
        strong
        label={t('common.total')}
        value={
          entered
            ? format.money(draftFigures(setStatedTaxes(draft, entered)).total)
            : '–'
        }
      />
    </KeypadSheet>
  );
}
