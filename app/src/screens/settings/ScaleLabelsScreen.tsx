import {SCALE_LABELS, type ScaleLabels} from '@stockslip/core/scales/labels';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {RadioGroup} from '../../components/choices/RadioGroup';
import {Screen} from '../../components/screen/Screen';
import {useAttempt} from '../../hooks/useAttempt';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useLeaveSaved} from '../../parts/records/useLeaveSaved';
import {useUpdateCompanyMutation} from '../../services/companyApi';

const SAMPLE = {
  item: '2300042',
  figure: '00750',
  check: '9',
  barcode: '2300042000005',
};

export function ScaleLabelsScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const leaveSaved = useLeaveSaved();
  const [updateCompany, {isLoading}] = useUpdateCompanyMutation();
  const [scaleLabels, choose] = useState(useSession().company.scaleLabels);

  const means = (value: string) =>
    t('scanning.scale.means', {figure: SAMPLE.figure, value});
  const notes: Record<ScaleLabels, string> = {
    none: t('scanning.scale.unread'),
    weight: means(t('scanning.scale.kilograms', {qty: format.qty('0.75')})),
    price: means(format.money('7.5')),
    wholePrice: means(format.money('750')),
  };

  const save = () =>
    attempt(async () => {
      await updateCompany({body: {scaleLabels}}).unwrap();
      leaveSaved();
    });

  return (
    <Screen
      title={t('scanning.scale.title')}
      footer={
        <Button label={t('common.save')} busy={isLoading} onPress={save} />
      }
    >
      <Card className="items-center gap-2">
        <Icon name="barcode-outline" size={48} tone="muted" />
        <Text variant="heading">
          {SAMPLE.item}{' '}
          <Text variant="heading" tone="accent" className="underline">
            {SAMPLE.figure}
          </Text>{' '}
          {SAMPLE.check}
        </Text>
        <Text variant="caption" className="text-center">
          {t('scanning.scale.how', {barcode: SAMPLE.barcode})}
        </Text>
      </Card>
      <Section title={t('scanning.scale.question')}>
        <Card>
          <RadioGroup
            label={t('scanning.scale.question')}
            options={SCALE_LABELS.map(value => ({
              value,
              label: t(`scanning.scale.kinds.${value}`),
              note: notes[value],
            }))}
            value={scaleLabels}
            onChange={choose}
          />
        </Card>
      </Section>
    </Screen>
  );
}
