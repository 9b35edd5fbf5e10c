import {isZero} from '@stockslip/core/numbers/decimal';
import type {MemberCard} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Button} from '../../components/buttons/Button';
import {FigureCard} from '../../components/cards/FigureCard';
import {Screen} from '../../components/screen/Screen';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {CallButton} from '../../parts/records/CallButton';
import {FactsCard} from '../../parts/records/FactsCard';
import {InactiveBadge} from '../../parts/records/InactiveBadge';
import {RecordHeading} from '../../parts/records/RecordHeading';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {useGetMemberCardQuery} from '../../services/membersApi';
import {AdjustBalanceSheet} from './AdjustBalanceSheet';
import {CardHistory} from './CardHistory';
import {CardMoneySheet, type CardDocument} from './CardMoneySheet';
import {useMemberActions} from './useMemberActions';
import {WaitingTopUps} from './WaitingTopUps';

interface Props {
  card: MemberCard;
  onRefresh: () => unknown;
}

function MemberDetail({card, onRefresh}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can, canPost} = usePermissions();
  const actionsFor = useMemberActions();
  const [adjusting, setAdjusting] = useState(false);
  const [moving, setMoving] = useState<CardDocument>();
  const menu = actionsFor(card);
  const edit = can('useMemberCards') && menu.shift();
  if (canPost('payment') && !isZero(card.balance))
    menu.unshift({
      label: t('checkout.cards.payOut'),
      icon: 'arrow-undo-outline',
      onPress: () => setMoving('payment'),
    });
  const discount = isZero(card.discount)
    ? t('common.none')
    : t('members.off', {percent: format.percent(card.discount)});

  return (
    <Screen
      title={t('members.one')}
      menu={menu}
      onRefresh={onRefresh}
      footer={
        edit && (
          <View className="flex-row flex-wrap gap-2.5">
            {can('adjustMemberCards') && (
              <Button
                label={t('members.adjust.title')}
                variant="secondary"
                className="grow"
                onPress={() => setAdjusting(true)}
              />
            )}
            <Button
              {...edit}
              variant={card.active ? 'secondary' : 'primary'}
              className="grow"
            />
            {card.active && (
              <Button
                label={t('checkout.cards.topUp')}
                icon="add"
                className="grow"
                onPress={() => setMoving('receipt')}
              />
            )}
          </View>
        )
      }
    >
      <RecordHeading
        picture={<IconTile icon="card-outline" />}
        name={card.holder}
        note={card.cardNo}
        badges={<InactiveBadge record={card} />}
        action={<CallButton phone={card.phone} />}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <FigureCard
          label={t('members.points')}
          value={format.qty(String(card.points))}
        />
        <FigureCard
          label={t('members.balance')}
          value={format.money(card.balance)}
        />
      </View>
      <WaitingTopUps card={card} />
      <FactsCard
        title={t('members.details')}
        facts={[
          [t('members.level'), card.level],
          [t('members.discount'), discount],
          [t('members.phone'), card.phone],
        ]}
      />
      <CardHistory id={card.id} />
      {moving && (
        <CardMoneySheet
          card={card}
          type={moving}
          onClose={() => setMoving(undefined)}
        />
      )}
      {adjusting && (
        <AdjustBalanceSheet card={card} onClose={() => setAdjusting(false)} />
      )}
    </Screen>
  );
}

export function MemberDetailScreen({route}: ScreenProps<'MemberDetail'>) {
  const {t} = useTranslation();
  const query = useGetMemberCardQuery({params: {id: route.params.id}});
  return (
    <RecordScreen title={t('members.one')} query={query}>
      {card => <MemberDetail card={card} onRefresh={query.refetch} />}
    </RecordScreen>
  );
}
