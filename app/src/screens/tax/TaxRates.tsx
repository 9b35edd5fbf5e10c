import type {TaxRate} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import type {Action} from '../../components/buttons/action';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {Notice} from '../../components/feedback/Notice';
import {ListRow} from '../../components/lists/ListRow';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useTax} from '../../hooks/useTax';
import {CopyAge} from '../../parts/records/CopyAge';
import {InactiveBadge} from '../../parts/records/InactiveBadge';
import {joinNotes} from '../../parts/records/joinNotes';
import {useRecordActions} from '../../parts/records/useRecordActions';
import {usePriceNote} from '../../parts/tax/usePriceNote';
import {useCategories} from '../../sync/useLists';
import {usePull} from '../../sync/useSync';
import {ApplySheet} from './ApplySheet';
import {MoveSheet} from './MoveSheet';
import {RateSheet} from './RateSheet';
import {TaxSettingsSheet} from './TaxSettingsSheet';
import {useRateSaver} from './useRateSaver';
import {useCountsText, useRateUses} from './useRateUses';

type OpenSheet =
  | {name: 'settings'}
  | {name: 'rate'; rate?: TaxRate}
  | {name: 'move' | 'apply'; rate: TaxRate};

export function TaxRates() {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {company} = useSession();
  const pull = usePull();
  const tax = useTax();
  const priceNote = usePriceNote();
  const usesOf = useRateUses();
  const countsText = useCountsText();
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = () => setSheet(undefined);
  const mayEdit = can('editTaxRates');
  const unrated = {
    products: usesOf(null).products,
    categories: useCategories().filter(
      ({active, taxRateId}) => active && !taxRateId,
    ),
  };

  const usesText = ({id}: TaxRate) =>
    joinNotes(
      countsText(usesOf(id)),
      id === company.defaultTaxRateId && t('tax.rates.forNew'),
    );

  const recordActions = useRecordActions<TaxRate>({
    mayEdit: () => mayEdit,
    nameOf: ({id}) => tax.labelOf(id),
    edit: rate => setSheet({name: 'rate', rate}),
    update: useRateSaver().update,
    obstacle: rate => Boolean(usesText(rate)) && t('errors.fields.rate_in_use'),
  });

  function actionsFor(rate: TaxRate) {
    const actions: Action[] = [];
    if (
      mayEdit &&
      rate.active &&
      unrated.products + unrated.categories.length > 0
    )
      actions.push({
        label: t('tax.apply.action'),
        icon: 'pricetags-outline',
        menuOnly: true,
        onPress: () => setSheet({name: 'apply', rate}),
      });
    if (mayEdit && usesText(rate))
      actions.push({
        label: t('tax.move.action'),
        icon: 'swap-horizontal-outline',
        menuOnly: true,
        onPress: () => setSheet({name: 'move', rate}),
      });
    return [...actions, ...recordActions(rate)];
  }

  return (
    <Screen
      title={t('tax.title')}
      onRefresh={pull}
      footer={
        mayEdit && (
          <Button
            label={t('tax.rates.create')}
            icon="add"
            onPress={() => setSheet({name: 'rate'})}
          />
        )
      }
    >
      <CopyAge />
      <ListRow
        icon="calculator-outline"
        title={tax.name}
        subtitle={
          tax.on
            ? (['retailPrice', 'wholesalePrice'] as const)
                .map(price => `${t(`products.${price}`)} ${priceNote(price)}`)
                .join('\n')
            : t('tax.off')
        }
        chevron={can('manageCompany')}
        onPress={
          can('manageCompany') ? () => setSheet({name: 'settings'}) : undefined
        }
      />
      {tax.on && unrated.products > 0 && (
        <Notice message={t('tax.apply.unrated', {count: unrated.products})} />
      )}
      <Section title={t('tax.rates.title')}>
        {[...tax.rates, ...tax.inactiveRates].map(rate => (
          <SwipeRow
            key={rate.id}
            label={tax.labelOf(rate.id)}
            actions={actionsFor(rate)}
          >
            <ListRow
              bare
              title={rate.name}
              subtitle={usesText(rate) || t('tax.rates.unused')}
              value={tax.percentText(rate.percent)}
              badge={<InactiveBadge record={rate} />}
              onPress={
                mayEdit ? () => setSheet({name: 'rate', rate}) : undefined
              }
            />
          </SwipeRow>
        ))}
      </Section>
      <Text variant="caption">{t('tax.notCertified')}</Text>

      {sheet?.name === 'settings' && <TaxSettingsSheet onClose={close} />}
      {sheet?.name === 'rate' && (
        <RateSheet rate={sheet.rate} onClose={close} />
      )}
      {sheet?.name === 'move' && (
        <MoveSheet
          rate={sheet.rate}
          uses={usesText(sheet.rate)}
          onClose={close}
        />
      )}
      {sheet?.name === 'apply' && (
        <ApplySheet rate={sheet.rate} {...unrated} onClose={close} />
      )}
    </Screen>
  );
}
