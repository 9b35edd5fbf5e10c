import type {Side} from '@stockslip/core/documents/types';
import {isZero} from '@stockslip/core/numbers/decimal';
import type {Partner} from '@stockslip/core/records/schemas';
import {canReadReport, statementOf} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {Screen} from '../../components/screen/Screen';
import {Loaded} from '../../components/states/Loaded';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {useView} from '../../parts/lists/useView';
import {usePartner} from '../../sync/useRecords';
import {Report} from './Report';

const SIDES = ['receivable', 'payable'] as const;

/** The only side on which something is owed, or else that of the partner's kind. */
function firstSide(partner: Partner): Side {
  const [owed, ...more] = SIDES.filter(side => !isZero(partner[side] ?? '0'));
  if (owed && more.length === 0) return owed;
  return partner.kind === 'supplier' ? 'payable' : 'receivable';
}

/** A partner's two statements. Whatever their kind, either may have entries, such as an expense owed to a customer. */
export function StatementScreen({route}: ScreenProps<'Statement'>) {
  const {t} = useTranslation();
  const {roles} = usePermissions();
  const partner = usePartner(route.params.partnerId);
  const [view, change] = useView(route.params);

  if (partner.data === undefined) {
    return (
      <Screen title={t('reports.statement.title')}>
        <Loaded query={partner}>{() => null}</Loaded>
      </Screen>
    );
  }

  const sides = SIDES.filter(side => canReadReport(roles, statementOf(side)));
  const wanted = view.side ?? (partner.data && firstSide(partner.data));
  const side = sides.find(each => each === wanted) ?? 'receivable';
  return (
    <Report
      name={statementOf(side)}
      view={{filters: {partnerId: view.partnerId}, ...view}}
      onChange={change}
    >
      {sides.length > 1 && (
        <ChipChoice
          label={t('reports.statement.title')}
          options={sides.map(value => ({
            value,
            label: t(`reports.statement.sides.${value}`),
          }))}
          value={side}
          onChange={chosen => change({side: chosen})}
        />
      )}
    </Report>
  );
}
