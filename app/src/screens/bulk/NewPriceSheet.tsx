import {isSpecial} from '@stockslip/core/bulk/steps';
import * as field from '@stockslip/core/checks/fields';
import {dec} from '@stockslip/core/numbers/decimal';
import {
  marginAt,
  type Squeeze,
  type SqueezedPrice,
} from '@stockslip/core/margins/squeeze';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {DecimalField} from '../../components/inputs/DecimalField';
import {Sheet} from '../../components/overlays/Sheet';
import {useProblemText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import type {NewPrices} from './useNewPrices';
import {useStepText} from './useStepText';

interface Props {
  squeeze: Squeeze;
  line: SqueezedPrice;
  newPrices: NewPrices;
  onClose: () => void;
}

export function NewPriceSheet({squeeze, line, newPrices, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const {label} = useStepText();
  const {price, choose} = newPrices.newPriceOf(squeeze, line);
  const [offered] = useState(() => dec(price).toString());
  const [text, setText] = useState(offered);
  const special = isSpecial(line.step);
  const {data: typed, error} = (
    special ? field.price : field.positiveAmount
  ).safeParse(text);
  const margin = typed && marginAt(line, typed, squeeze.cost);

  return (
    <Sheet
      visible
      title={squeeze.name}
      unsaved={text !== offered}
      onClose={onClose}
      footer={
        <Button
          submits
          label={t('common.done')}
          disabled={!typed}
          onPress={() => {
            choose({typed, ticked: true});
            onClose();
          }}
        />
      }
    >
      <DecimalField
        autoFocus
        money={!special}
        label={label(line, squeeze.unit)}
        value={text}
        onChange={setText}
        error={problemText(error?.issues[0]?.message)}
        hint={
          margin
            ? t('bulk.margin', {margin: format.percent(margin)})
            : undefined
        }
      />
    </Sheet>
  );
}
