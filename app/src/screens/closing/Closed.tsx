import type {PostedDocument} from '@stockslip/core/documents/document';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/screen/Screen';
import {useAppNavigation} from '../../navigation/types';
import {CashCountRows} from '../../parts/cash/CashCountRows';
import {useDayEndSlip} from '../../parts/reports/useDayEndSlip';
import {useReportNames} from '../../parts/reports/useReportNames';
import {DifferenceNotice} from './DifferenceNotice';

export function Closed({count}: {count: PostedDocument}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dayEnd = useDayEndSlip();
  const seesWholeDay = useReportNames().offered.includes('dashboard');
  const {id, number, date, accountName, total, cashCount} = count;

  return (
    <Screen
      title={t('cash.title')}
      footer={
        <ButtonRow>
          {seesWholeDay && (
            <Button
              variant="secondary"
              label={t('reports.dayEnd.title')}
              busy={dayEnd.busy}
              onPress={() => dayEnd.open(date)}
            />
          )}
          <Button
            label={t('common.print')}
            icon="print-outline"
            chord="Ctrl+P"
            onPress={() => navigation.push('PrintPreview', {documentId: id})}
          />
        </ButtonRow>
      }
    >
      <Notice tone="good" message={t('print.posted', {number})} />
      {cashCount && <DifferenceNotice difference={cashCount.difference} />}
      <Section title={accountName ?? ''}>
        <Card>
          {cashCount && <CashCountRows counted={total} count={cashCount} />}
        </Card>
      </Section>
    </Screen>
  );
}
