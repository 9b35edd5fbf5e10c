import {TEXT_LIMITS} from '@stockslip/core/checks/fields';
import {isZero} from '@stockslip/core/numbers/decimal';
import {differenceOf} from '@stockslip/core/vans/sheet';
import {vanWords} from '@stockslip/core/vans/words';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {Section} from '../../../components/cards/Section';
import {Select} from '../../../components/choices/Select';
import {Notice} from '../../../components/feedback/Notice';
import {useConfirmDiscard} from '../../../components/feedback/useConfirm';
import {FormTextField} from '../../../components/form/fields';
import {ListRow} from '../../../components/lists/ListRow';
import {Columns} from '../../../components/screen/Columns';
import {Screen} from '../../../components/screen/Screen';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {useAppNavigation} from '../../../navigation/types';
import {joinNotes} from '../../../parts/records/joinNotes';
import {CashFields} from '../CashFields';
import {ExpectedCard} from '../ExpectedCard';
import {GoodsStep} from './GoodsStep';
import {PartChips, type Part} from './PartChips';
import {useSettlementForm, type SettlementProps} from './useSettlementForm';

interface Props extends SettlementProps {
  chooseVan: (mayLeave: () => Promise<boolean>) => ReactNode;
}

export function SettlementForm({chooseVan, ...settling}: Props) {
  const {van, corrected} = settling;
  const {t} = useTranslation();
  const format = useFormat();
  const words = vanWords[useLanguage()];
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const {form, goods, store, cash} = useSettlementForm(settling);
  const [part, setPart] = useState<Part>('goods');
  const [adding, setAdding] = useState(false);
  const {products = [], uncounted, previous, tally} = goods;
  const differing = products.filter(differenceOf).length;
  const counting = part === 'goods';

  const header = (
    <>
      {chooseVan(async () => !form.unsaved || confirmDiscard())}
      {corrected && (
        <Notice
          message={t('settleVan.correcting', {number: corrected.number})}
        />
      )}
      <PartChips
        value={part}
        second={t(cash ? 'settleVan.cash' : 'settleVan.unloading')}
        onChange={setPart}
      />
    </>
  );
  const menu = [
    {
      label: t('settleVan.add'),
      onPress: () => (setPart('goods'), setAdding(true)),
    },
    {
      label: t('settleVan.startAgain'),
      destructive: true,
      onPress: async () => (await confirmDiscard()) && tally.clear(),
    },
  ];

  return (
    <Screen
      title={t('settleVan.title')}
      span={counting ? 'full' : 'page'}
      scroll={!counting}
      unsaved={form.unsaved}
      menu={menu}
      footer={
        <>
          <Text variant="caption" className="text-center">
            {joinNotes(
              van.warehouse.name,
              t('settleVan.progress', {
                done: products.length - uncounted.length,
                all: products.length,
              }),
              differing > 0 && t('settleVan.differing', {count: differing}),
            )}
          </Text>
          {counting ? (
            <Button
              label={t('settleVan.next')}
              icon="arrow-forward"
              onPress={() => setPart('cash')}
            />
          ) : (
            <Button
              label={t(corrected ? 'cash.postCorrection' : 'settleVan.title')}
              icon="lock-closed-outline"
              busy={form.busy}
              disabled={products.length === 0}
              submits
              onPress={form.submit}
            />
          )}
        </>
      }
    >
      {counting ? (
        <GoodsStep
          goods={goods}
          header={header}
          adding={adding}
          onAdding={setAdding}
        />
      ) : (
        <>
          {header}
          {goods.products?.length === 0 && (
            <Notice
              message={t('settleVan.noGoods')}
              action={
                cash && {
                  label: t('cash.title'),
                  onPress: () =>
                    navigation.navigate('CloseDay', {
                      accountId: cash.account.id,
                    }),
                }
              }
            />
          )}
          <Columns>
            {cash && <ExpectedCard {...cash} />}
            <>
              {cash && <CashFields {...cash} form={form} moves="handIn" />}
              {products.some(({counted}) => !counted || !isZero(counted)) && (
                <Section title={t('settleVan.unloading')}>
                  <Select
                    label={words.backTo}
                    options={[
                      ...store.stores.map(({id, name}) => ({
                        value: id,
                        label: name,
                      })),
                      {value: null, label: t('settleVan.allStays')},
                    ]}
                    value={store.toWarehouseId}
                    onChange={store.setStore}
                  />
                </Section>
              )}
              <FormTextField
                control={form.control}
                name="note"
                label={t('documents.note')}
                maxLength={TEXT_LIMITS.note}
              />
              {previous && (
                <ListRow
                  chevron
                  icon="time-outline"
                  title={t('settleVan.last')}
                  subtitle={format.dateTime(previous.settledAt)}
                  onPress={() =>
                    navigation.push('VanSettlement', {id: previous.id})
                  }
                />
              )}
            </>
          </Columns>
        </>
      )}
    </Screen>
  );
}
