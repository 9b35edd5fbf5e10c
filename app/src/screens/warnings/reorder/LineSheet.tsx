import * as field from '@stockslip/core/checks/fields';
import {dec} from '@stockslip/core/numbers/decimal';
import type {Reorder} from '@stockslip/core/warnings/reorders';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {FormDecimalField} from '../../../components/form/fields';
import {useAppForm} from '../../../components/form/useAppForm';
import {Sheet} from '../../../components/overlays/Sheet';
import {useStockText} from '../../../parts/stock/useStockText';

const schema = z.object({qty: field.qty});

interface Props {
  name: string;
  line: Reorder['lines'][number];
  onQty: (qty: string) => void;
  onSupplier: () => void;
  onClose: () => void;
}

export function LineSheet({name, line, onQty, onSupplier, onClose}: Props) {
  const {t} = useTranslation();
  const {packLabel} = useStockText();
  const form = useAppForm({
    schema,
    defaultValues: {qty: dec(line.qty).toString()},
    onSubmit({qty}) {
      onQty(qty);
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={name}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={t('reorder.otherSupplier')}
            variant="secondary"
            onPress={onSupplier}
          />
          <Button submits label={t('common.done')} onPress={form.submit} />
        </ButtonRow>
      }
    >
      <FormDecimalField
        control={form.control}
        name="qty"
        label={t('reorder.qty')}
        suffix={packLabel(line)}
        autoFocus
      />
    </Sheet>
  );
}
