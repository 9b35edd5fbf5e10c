import type {GoodsLine, Inspection} from '@stockslip/core/drafts/draft';
import {inspectedUnits, orderedUnits} from '@stockslip/core/drafts/inspection';
import {inPacks, isPackLine} from '@stockslip/core/drafts/partialDelivery';
import {typedCountSchema} from '@stockslip/core/inspection/counting';
import {isZero, ZERO, type Decimal} from '@stockslip/core/numbers/decimal';
import type {InspectionJob} from '@stockslip/core/picking/drafts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {DetailRow} from '../../components/cards/DetailRow';
import {FormDecimalField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {Sheet} from '../../components/overlays/Sheet';
import {useUnitsText} from './useUnitsText';

interface Props {
  line: GoodsLine;
  inspection: Inspection | null;
  job: InspectionJob;
  onCount: (units: Decimal) => void;
  onClose: () => void;
}

const blankIfZero = (qty: Decimal) => (isZero(qty) ? '' : qty.toString());

export function CountSheet({line, inspection, job, onCount, onClose}: Props) {
  const {t} = useTranslation();
  const unitsText = useUnitsText();
  const ordered = orderedUnits(line);
  const soFar = inspectedUnits(inspection, line);
  const {packs, loose} = isPackLine(line)
    ? inPacks(line, soFar)
    : {packs: soFar, loose: ZERO};

  function count(units: Decimal) {
    onCount(units);
    onClose();
  }

  const form = useAppForm({
    schema: typedCountSchema(
      line,
      job === 'receive' ? undefined : t('inspection.sheet.tooMany'),
    ),
    defaultValues: {qty: blankIfZero(packs), loose: blankIfZero(loose)},
    onSubmit: ({units}) => count(units),
  });
  const field = {
    control: form.control,
    placeholder: '0',
    onSubmitEditing: form.submit,
  };

  return (
    <Sheet
      visible
      title={line.name}
      unsaved={form.unsaved}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={t('inspection.sheet.all')}
            icon="checkmark-done"
            variant="secondary"
            onPress={() => count(ordered)}
          />
          <Button label={t('common.save')} onPress={form.submit} />
        </ButtonRow>
      }
    >
      <DetailRow
        label={t('inspection.sheet.ordered')}
        value={unitsText(line, ordered)}
      />
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <FormDecimalField
            {...field}
            autoFocus
            name="qty"
            label={
              job === 'inspect'
                ? t('inspection.sheet.inspected')
                : t(`picking.jobs.${job}.counted`)
            }
            suffix={line.unit}
          />
        </View>
        {isPackLine(line) && (
          <View className="flex-1">
            <FormDecimalField
              {...field}
              name="loose"
              label={t('inspection.sheet.loose')}
              suffix={line.baseUnit}
            />
          </View>
        )}
      </View>
    </Sheet>
  );
}
