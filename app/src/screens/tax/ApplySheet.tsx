import type {Category, TaxRate} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {useToast} from '../../components/feedback/useToast';
import {Sheet} from '../../components/overlays/Sheet';
import {useAttempt} from '../../hooks/useAttempt';
import {useTax} from '../../hooks/useTax';
import {useApplyTaxRateMutation} from '../../services/taxApi';
import {usePull} from '../../sync/useSync';
import {UnratedChoices, type Chosen} from './UnratedChoices';
import {useCountsText} from './useRateUses';

interface Props {
  rate: TaxRate;
  /** Those with no rate. */
  products: number;
  categories: Category[];
  onClose: () => void;
}

export function ApplySheet({rate, onClose, ...unrated}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const pull = usePull();
  const countsText = useCountsText();
  const label = useTax().labelOf(rate.id);
  const [applyRate, {isLoading}] = useApplyTaxRateMutation();
  const [chosen, setChosen] = useState<Chosen>({
    products: unrated.products > 0,
    categoryIds: [],
  });

  const apply = () =>
    attempt(async () => {
      const counts = await applyRate({
        params: {id: rate.id},
        body: chosen,
      }).unwrap();
      void pull();
      onClose();
      toast({
        tone: 'good',
        message: t('tax.apply.done', {
          rate: label,
          records: countsText(counts) || t('common.none'),
        }),
      });
    });

  return (
    <Sheet
      visible
      title={label}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={!chosen.products && chosen.categoryIds.length === 0}
          busy={isLoading}
          onPress={apply}
        />
      }
    >
      <Section title={t('tax.apply.title')}>
        <UnratedChoices {...unrated} value={chosen} onChange={setChosen} />
      </Section>
    </Sheet>
  );
}
