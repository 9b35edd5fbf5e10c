import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {Screen} from '../../../components/screen/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import {Loaded} from '../../../components/states/Loaded';
import {selectWaitingClosings} from '../../../features/closings/sending';
import {useToday} from '../../../hooks/useToday';
import type {ScreenProps} from '../../../navigation/types';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useVans, type Van} from '../../../parts/vans/useVans';
import {useGetVanSettlementQuery} from '../../../services/vansApi';
import {useAppSelector} from '../../../store/hooks';
import {SettlementForm} from './SettlementForm';
import {WaitingSettlementCard} from './WaitingSettlementCard';

export function SettleVanScreen({route, navigation}: ScreenProps<'SettleVan'>) {
  const {t} = useTranslation();
  const {driverId, replacesId} = route.params ?? {};
  const {toSettle} = useVans();
  const today = useToday();
  const replaced = useGetVanSettlementQuery(
    replacesId ? {params: {id: replacesId}} : skipToken,
  );
  const [settledId, setSettledId] = useState<string>();
  // While a form is sending, its settlement is already among those that wait.
  const [sendingId, setSendingId] = useState<string>();
  const waiting = useAppSelector(selectWaitingClosings).flatMap(closing =>
    closing.van && closing.input.id !== sendingId ? closing : [],
  );

  // Only once the form has gone, since that would ask about what was typed in it.
  useEffect(() => {
    if (settledId)
      navigation.replace('VanSettlement', {id: settledId, justPosted: true});
  }, [navigation, settledId]);

  const title = t('settleVan.title');
  if (settledId) return <Screen title={title} />;
  const corrected = replaced.currentData;
  if (replacesId && !corrected) {
    return (
      <Screen title={title}>
        <Loaded query={replaced}>{() => null}</Loaded>
      </Screen>
    );
  }

  const van: Van | undefined = corrected
    ? {
        warehouse: {id: corrected.warehouseId, name: corrected.warehouseName},
        driverId: corrected.salespersonId,
        driverName: corrected.salespersonName,
        accountId: corrected.cash?.accountId,
      }
    : (toSettle.find(each => each.driverId === driverId) ?? toSettle[0]);

  const header = (mayLeave = async () => true) => (
    <>
      {van && !corrected && toSettle.length > 1 && (
        <ChipChoice
          label={t('settleVan.which')}
          options={toSettle.map(each => ({
            value: each.driverId,
            label: joinNotes(each.warehouse.name, each.driverName),
          }))}
          value={van.driverId}
          onChange={async id => {
            if (id !== van.driverId && (await mayLeave()))
              navigation.setParams({driverId: id});
          }}
        />
      )}
      {waiting.map(closing => (
        <WaitingSettlementCard
          key={closing.input.id}
          closing={closing}
          onSettled={setSettledId}
        />
      ))}
    </>
  );

  // A second settlement would bring the same goods back twice.
  if (
    !van ||
    waiting.some(
      ({input, day}) => input.warehouseId === van.warehouse.id && day === today,
    )
  ) {
    return (
      <Screen title={title}>
        {header()}
        {!van && (
          <EmptyState
            icon="bus-outline"
            title={t('settleVan.noVan')}
            message={t('settleVan.askForVan')}
          />
        )}
      </Screen>
    );
  }
  return (
    <SettlementForm
      key={van.driverId}
      van={van}
      corrected={corrected}
      chooseVan={header}
      onSending={setSendingId}
      onSettled={setSettledId}
    />
  );
}
