import type {Side} from '@stockslip/core/documents/types';
import {canReadReport, statementOf} from '@stockslip/core/reports/definitions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/ChipChoice';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {usePartner} from '../../sync/useRecords';
import {Report} from './Report';

const SIDES = {
  customer: ['receivable'],
  supplier: ['payable'],
  both: ['receivable', 'payable'],
} as const;

/** A partner's statement. One who both buys and supplies has two. */
export function StatementScreen({route}: ScreenProps<'Statement'>) {
  const {t} = useTranslation();
  const {roles} = usePermissions();
  const partner = usePartner(route.params.partnerId);
  const [chosen, setChosen] = useState<Side>();

  if (partner.data === undefined) {
    return (
      <Screen title={t('reports.statement.title')}>
        <Loaded query={partner}>{() => null}</Loaded>
      </Screen>
    );
  }

  const sides = SIDES[partner.data?.kind ?? 'both'].filter(side =>
    canReadReport(roles, statementOf(side)),
  );
  const side = chosen ?? sides[0] ?? 'receivable';
  return (
    <Report name={statementOf(side)} filters={route.params}>
      {sides.length > 1 && (
        <ChipChoice
          label={t('reports.statement.title')}
          options={sides.map(value => ({
            value,
            label: t(`reports.statement.sides.${value}`),
          }))}
          value={side}
          onChange={setChosen}
        />
      )}
    </Report>
  );
}
