import type {ReportName} from '@stockslip/core/reports/definitions';
import type {Period} from '@stockslip/core/reports/periods';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {useAppNavigation} from '../../../navigation/types';
import {reportIcons} from '../reportIcons';

const PARTS: ReportName[] = ['write-offs', 'count-differences'];

interface Props {
  visible: boolean;
  period: Period;
  onClose: () => void;
}

/** The two reports that the stock losses are made of. */
export function LossesSheet({period, ...sheet}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      {...sheet}
      title={t('reports.figures.stockLosses')}
      actions={PARTS.map(name => ({
        label: t(`reports.names.${name}`),
        icon: reportIcons[name],
        onPress: () => navigation.push('Report', {name, ...period}),
      }))}
    />
  );
}
