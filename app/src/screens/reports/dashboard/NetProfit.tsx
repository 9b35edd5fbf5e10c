import {dec, isZero, ZERO} from '@stockslip/core/numbers/decimal';
import type {ReportFigures} from '@stockslip/core/reports/page';
import {grossToNet} from '@stockslip/core/reports/profitStatement';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../../components/cards/SettingsGroup';
import {ListRow} from '../../../components/lists/ListRow';
import {useFormat} from '../../../hooks/useFormat';

interface Props {
  /** The totals of the profit and loss. */
  totals: ReportFigures;
  corrections?: string;
  onPress: () => void;
}

/** From gross profit down to net. What lowers the profit is below zero, so the rows add up. */
export function NetProfit({totals, corrections, onPress}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const corrected = dec(corrections ?? ZERO).neg();

  return (
    <SettingsGroup>
      {grossToNet(totals).map(({figure, now}) => (
        <ListRow
          key={figure}
          bare
          chevron
          title={t(`reports.figures.${figure}`)}
          subtitle={
            figure === 'grossProfit' && !isZero(corrected)
              ? t('reports.dashboard.withCorrections', {
                  amount: format.money(corrected),
                })
              : undefined
          }
          value={format.money(now)}
          onPress={onPress}
        />
      ))}
    </SettingsGroup>
  );
}
