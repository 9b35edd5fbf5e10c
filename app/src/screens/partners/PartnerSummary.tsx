import {useNavigation} from '@react-navigation/native';
import {dec, max, ZERO} from '@stockslip/core/numbers/decimal';
import type {Partner} from '@stockslip/core/records/schemas';
import {canReadReport, statementOf} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {FigureCard} from '../../components/cards/FigureCard';
import {Notice} from '../../components/feedback/Notice';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';
import {useReminder} from '../../parts/bills/useReminder';
import {balancesOf, type Balance} from '../../parts/partners/balances';
import {partnerIcons} from '../../parts/partners/partnerIcons';
import {usePartnerText} from '../../parts/partners/usePartnerText';
import {CallButton} from '../../parts/records/CallButton';
import {FactsCard} from '../../parts/records/FactsCard';
import {InactiveBadge} from '../../parts/records/InactiveBadge';
import {RecordHeading} from '../../parts/records/RecordHeading';
import {useOverdue} from '../../services/warningsApi';

function BalanceCard({side, state, amount}: Balance) {
  const {t} = useTranslation();
  const format = useFormat();
  const inCredit = state === 'credit';
  return (
    <FigureCard
      label={t(
        `partners.balance.${side}.${inCredit ? 'creditLabel' : 'label'}`,
      )}
      value={format.money(amount)}
      note={t(
        state === 'settled'
          ? 'partners.settled'
          : `partners.balance.${side}.${state}`,
      )}
      noteTone={inCredit ? 'good' : 'muted'}
    />
  );
}

export function PartnerSummary({partner}: {partner: Partner}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {roles} = usePermissions();
  const {creditDays} = usePartnerText();
  const tax = useTax();
  const overdue = useOverdue(partner);
  const reminderOf = useReminder();
  const {creditLimit, receivable} = partner;
  const balances = balancesOf(partner);
  const creditLeft =
    creditLimit && receivable && max(ZERO, dec(creditLimit).minus(receivable));

  return (
    <>
      <RecordHeading
        picture={<IconTile icon={partnerIcons[partner.kind]} />}
        name={partner.name}
        note={t(`partners.kinds.${partner.kind}`)}
        badges={<InactiveBadge record={partner} />}
        action={<CallButton phone={partner.phone} />}
      />
      {balances.length > 0 && (
        <View className="flex-row flex-wrap gap-2.5">
          {balances.map(balance => (
            <BalanceCard key={balance.side} {...balance} />
          ))}
        </View>
      )}
      {overdue ? (
        <Notice
          tone="bad"
          message={t('partners.overdue', {amount: format.money(overdue)})}
          action={reminderOf(partner)}
        />
      ) : null}
      {balances.some(({side}) => canReadReport(roles, statementOf(side))) && (
        <ListRow
          icon="document-text-outline"
          title={t('partners.statement')}
          subtitle={t('partners.statementHint')}
          chevron
          onPress={() =>
            navigation.navigate('Statement', {partnerId: partner.id})
          }
        />
      )}
      <FactsCard
        title={t('partners.details')}
        facts={[
          [t('partners.contact'), partner.contact],
          [t('partners.phone'), partner.phone],
          [t('partners.address'), partner.address],
          [t('partners.email'), partner.email],
          [t('tax.number'), partner.taxNumber],
          [
            t('tax.rate', {tax: tax.name}),
            partner.taxRateId && tax.labelOf(partner.taxRateId),
          ],
          [t('partners.terms'), creditDays(partner)],
          [t('partners.creditLimit'), creditLimit && format.money(creditLimit)],
          [t('partners.creditLeft'), creditLeft && format.money(creditLeft)],
        ]}
      />
    </>
  );
}
