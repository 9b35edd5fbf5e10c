import type {TaxRate} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {RadioGroup} from '../../components/choices/RadioGroup';
import {useToast} from '../../components/feedback/useToast';
import {Sheet} from '../../components/overlays/Sheet';
import {useAttempt} from '../../hooks/useAttempt';
import {useTax} from '../../hooks/useTax';
import {useMoveTaxRateMutation} from '../../services/taxApi';
import {usePull} from '../../sync/useSync';

interface Props {
  rate: TaxRate;
  /** What is on it now. */
  uses: string;
  onClose: () => void;
}

export function MoveSheet({rate, uses, onClose}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const pull = usePull();
  const {rates, labelOf} = useTax();
  const [moveRate, {isLoading}] = useMoveTaxRateMutation();
  const [toRateId, setToRateId] = useState<string | null>();
  const targets = [...rates.map(({id}) => id), null].filter(
    id => id !== rate.id,
  );

  const move = () =>
    attempt(async () => {
      if (toRateId === undefined) return;
      await moveRate({params: {id: rate.id}, body: {toRateId}}).unwrap();
      void pull();
      onClose();
      toast({
        tone: 'good',
        message: t('tax.move.done', {rate: labelOf(toRateId)}),
      });
    });

  return (
    <Sheet
      visible
      title={labelOf(rate.id)}
      onClose={onClose}
      footer={
        <Button
          label={t('tax.move.confirm')}
          disabled={toRateId === undefined}
          busy={isLoading}
          onPress={move}
        />
      }
    >
      <Text>{uses}</Text>
      <Section title={t('tax.move.to')}>
        <RadioGroup
          label={t('tax.move.to')}
          options={targets.map(value => ({value, label: labelOf(value)}))}
          value={toRateId}
          onChange={setToRateId}
        />
      </Section>
      <Text variant="caption">{t('tax.move.about')}</Text>
    </Sheet>
  );
}
