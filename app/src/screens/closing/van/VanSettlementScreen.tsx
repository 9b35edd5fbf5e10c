import {isReprint} from '@stockslip/core/slips/reprint';
import type {VanSettlement} from '@stockslip/core/vans/settlement';
import {differenceOf} from '@stockslip/core/vans/sheet';
import {vanWords} from '@stockslip/core/vans/words';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import type {Action} from '../../../components/buttons/action';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/cards/Card';
import {Section} from '../../../components/cards/Section';
import {Notice} from '../../../components/feedback/Notice';
import {ListRow} from '../../../components/lists/ListRow';
import {Columns} from '../../../components/screen/Columns';
import {Screen} from '../../../components/screen/Screen';
import {Loaded} from '../../../components/states/Loaded';
import {useDevices} from '../../../devices/useDevices';
import {usePrintSettings} from '../../../features/printSettings/usePrintSettings';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {usePermissions} from '../../../hooks/usePermissions';
import {useSession} from '../../../hooks/useSession';
import {useAppNavigation, type ScreenProps} from '../../../navigation/types';
import {CashCountRows} from '../../../parts/cash/CashCountRows';
import {documentLooks} from '../../../parts/documents/documentLooks';
import {VoidSheet} from '../../../parts/documents/VoidSheet';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useGetVanSettlementQuery} from '../../../services/vansApi';
import {DifferenceNotice} from '../DifferenceNotice';
import {GoodsList} from './GoodsList';
import {PartChips, type Part} from './PartChips';
import {useSettlementSlip} from './useSettlementSlip';
import {useUnpostedText} from './useUnpostedText';

export function VanSettlementScreen({route}: ScreenProps<'VanSettlement'>) {
  const {id, justPosted} = route.params;
  const {title} = vanWords[useLanguage()];
  const query = useGetVanSettlementQuery(
    {params: {id}},
    {refetchOnMountOrArgChange: true},
  );
  return query.currentData ? (
    <Settled
      settlement={query.currentData}
      justPosted={justPosted}
      onRefresh={query.refetch}
    />
  ) : (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function Documents({settlement}: {settlement: VanSettlement}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {transfer, cash} = settlement;
  const parts = [
    ['count', settlement],
    ['transfer', transfer],
    ['cash_count', cash],
    ['fund_transfer', cash?.banked],
  ] as const;
  return (
    <Section title={t('common.places.Documents')}>
      {parts.map(
        ([type, part]) =>
          part && (
            <ListRow
              key={type}
              chevron
              icon={documentLooks[type].icon}
              title={t(`common.documentTypes.${type}`)}
              subtitle={part.number}
              onPress={() => navigation.push('DocumentDetail', {id: part.id})}
            />
          ),
      )}
    </Section>
  );
}

interface Props {
  settlement: VanSettlement;
  justPosted?: boolean;
  onRefresh: () => unknown;
}

function Settled({settlement, justPosted, onRefresh}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = vanWords[useLanguage()];
  const navigation = useAppNavigation();
  const {clock} = useDevices();
  const staffId = useSession().staff.id;
  const {can} = usePermissions();
  const [{printed}] = usePrintSettings();
  const slipOf = useSettlementSlip();
  const unposted = useUnpostedText();
  const [part, setPart] = useState<Part>('goods');
  const [asksToVoid, setAsksToVoid] = useState(false);
  const {id, number, products, cash, note} = settlement;
  const stands = settlement.status === 'posted';
  const differing = products.filter(differenceOf);

  const menu: Action[] = [
    {
      label: t('cash.correct'),
      icon: 'create-outline',
      onPress: () => navigation.replace('SettleVan', {replacesId: id}),
    },
    {
      label: t('documents.void.action'),
      icon: 'ban-outline',
      destructive: true,
      onPress: () => setAsksToVoid(true),
    },
  ];

  function print() {
    const reprint = isReprint(settlement, {staffId, printed, now: clock.now()});
    navigation.push('PrintPreview', {
      slip: slipOf(settlement, reprint),
      printsId: id,
    });
  }

  const header = (
    <>
      <Text variant="strong">
        {joinNotes(
          settlement.warehouseName,
          settlement.salespersonName,
          format.date(settlement.date),
          !justPosted && number,
        )}
      </Text>
      {!stands && (
        <Notice tone="bad" message={t('documents.void.done', {number})} />
      )}
      {stands && justPosted && (
        <Notice tone="good" message={t('print.posted', {number})} />
      )}
      {stands && (
        <Columns>
          <Notice
            tone={differing[0] ? 'bad' : 'good'}
            message={
              differing[0]
                ? t('settleVan.differing', {count: differing.length})
                : t('settleVan.allThere')
            }
          />
          {cash && <DifferenceNotice difference={cash.difference} />}
        </Columns>
      )}
      {stands && unposted && <Notice tone="caution" message={unposted} />}
      <PartChips
        value={part}
        second={t(cash ? 'settleVan.cash' : 'common.places.Documents')}
        onChange={setPart}
      />
    </>
  );

  return (
    <Screen
      title={words.title}
      span={part === 'goods' ? 'full' : 'page'}
      scroll={part !== 'goods'}
      menu={stands && can('voidDocuments') ? menu : undefined}
      footer={
        <Button
          label={t('common.print')}
          icon="print-outline"
          chord="Ctrl+P"
          onPress={print}
        />
      }
    >
      {part === 'goods' ? (
        <GoodsList
          items={[...differing, ...products.filter(one => !differenceOf(one))]}
          header={header}
          empty={null}
          onRefresh={onRefresh}
          onOpen={({productId}) =>
            navigation.push('ProductDetail', {id: productId})
          }
        />
      ) : (
        <>
          {header}
          <Columns>
            {cash && (
              <Section title={cash.accountName}>
                <Card>
                  <CashCountRows
                    counted={cash.counted}
                    count={{...cash, handsIn: true}}
                  />
                </Card>
              </Section>
            )}
            <Documents settlement={settlement} />
          </Columns>
          {note ? <Text tone="muted">{note}</Text> : null}
        </>
      )}
      {asksToVoid && (
        <VoidSheet
          document={settlement}
          whole
          onClose={() => setAsksToVoid(false)}
        />
      )}
    </Screen>
  );
}
