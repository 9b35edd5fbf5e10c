import {MOST_PER_PAGE} from '@stockslip/core/api/paging';
import {reports, type ReportName} from '@stockslip/core/reports/definitions';
import type {Period} from '@stockslip/core/reports/periods';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {useToast} from '../../components/feedback/useToast';
import {statementSlip, type Voice} from '../../parts/reports/reportSlips';
import {useSlipPreview} from '../../parts/reports/useSlipPreview';
import {request} from '../../services/api';
import {readReport} from '../../services/reportsApi';
import {useAppDispatch} from '../../store/hooks';
import {usePartner} from '../../sync/useRecords';

// This many rows already take some five metres of paper.
const MOST_ON_A_SLIP = 400;

interface Props {
  name: ReportName;
  partnerId: string;
  period: Period;
}

export function StatementButton({name, partnerId, period}: Props) {
  const {t} = useTranslation();
  const {busy, preview} = useSlipPreview();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const partnerName = usePartner(partnerId).data?.name ?? '';

  async function compose(voice: Voice) {
    const statement = await dispatch(
      readReport(name, {...period, partnerId}, MOST_ON_A_SLIP),
    );
    if (!statement.next) {
      const query = {
        side: reports[name].side,
        to: period.to,
        limit: MOST_PER_PAGE,
      };
      const bills = await dispatch(
        request('listOpenBills', {params: {id: partnerId}, query}),
      );
      return statementSlip(
        voice,
        {...period, name, partnerName},
        statement,
        bills,
      );
    }
    toast({
      message: t('reports.statement.tooLong', {most: MOST_ON_A_SLIP}),
      tone: 'caution',
    });
    return undefined;
  }

  return (
    <Button
      label={t('reports.statement.printOrShare')}
      icon="print-outline"
      busy={busy}
      disabled={!partnerName}
      onPress={() => preview(compose)}
    />
  );
}
