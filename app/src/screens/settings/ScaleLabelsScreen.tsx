import {SCALE_LABELS, type ScaleLabels} from '@stockslip/core/scales/labels';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CheckRow} from '../../components/CheckRow';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useAttempt} from '../../hooks/useAttempt';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useUpdateCompanyMutation} from '../../services/companyApi';
import {useLeaveSaved} from '../records/useLeaveSaved';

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
          <View role="radiogroup" aria-label={t('scanning.scale.question')}>
            {SCALE_LABELS.map(kind => (
              <CheckRow
                key={kind}
                role="radio"
                label={t(`scanning.scale.kinds.${kind}`)}
                note={notes[kind]}
                checked={kind === scaleLabels}
                onPress={() => choose(kind)}
              />
            ))}
          </View>
        </Card>
      </Section>
    </Screen>
  );
}
