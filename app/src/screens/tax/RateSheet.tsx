import {areNamesakes} from '@stockslip/core/records/namesakes';
import {newTaxRate, type TaxRate} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {FormSheet} from '../../parts/records/FormSheet';
import {useRecordForm} from '../../parts/records/useRecordForm';
import {useLists} from '../../sync/useLists';
import {RateFields} from './TaxFields';
import {useRateSaver} from './useRateSaver';

/** With no rate, it creates one. */
export function RateSheet({
  rate,
  onClose,
}: {
  rate?: TaxRate;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const {taxRates} = useLists();
  const form = useRecordForm({
    id: rate?.id,
    schema: newTaxRate,
    defaultValues: {name: rate?.name ?? '', percent: rate?.percent ?? ''},
    saver: useRateSaver(),
    namesakes: fields =>
      taxRates.filter(
        other =>
          other.percent === fields.percent && areNamesakes(fields, other),
      ),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t(rate ? 'tax.rates.edit' : 'tax.rates.new')}
      form={form}
      onClose={onClose}
    >
      <RateFields control={form.control} name="name" percent="percent" />
      <Text variant="caption">{t('tax.rates.percentHint')}</Text>
    </FormSheet>
  );
}
