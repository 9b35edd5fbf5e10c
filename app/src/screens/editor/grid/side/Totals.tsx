import {hasField} from '@stockslip/core/documents/types';
import {taxRowsOf} from '@stockslip/core/slips/taxRows';
import {View} from 'react-native';
import {Divider} from '../../../../components/basics/Divider';
import {useFormat} from '../../../../hooks/useFormat';
import {useLanguage} from '../../../../hooks/useLanguage';
import {useWording} from '../../../../printing/useWording';
import {TotalBar} from '../../checkout/TotalBar';
import {useEditor} from '../../editorContext';
import {PaymentCells} from './PaymentCells';
import {SumRow} from './SumRow';

/** What the draft comes to, by tax rate, and how it is paid. */
export function Totals({abreast}: {abreast: boolean}) {
  const format = useFormat();
  const wording = useWording(useLanguage());
  const {type, draft, figures} = useEditor();
  const taxRows = taxRowsOf(figures, wording);
  const half = abreast ? 'flex-1' : undefined;

  return (
    <View className={abreast ? 'flex-row gap-8' : 'gap-1'}>
      <View className={half}>
        {taxRows.map(({label, amount}, at) => (
          <SumRow key={at} label={label} value={format.amount(amount)} />
        ))}
        {taxRows.length > 0 && <Divider className="my-2" />}
        <TotalBar withPayment={false} />
      </View>
      {!draft.ordering &&
        (hasField(type, 'paid') || hasField(type, 'waived')) && (
          <View className={half}>
            <PaymentCells />
          </View>
        )}
    </View>
  );
}
