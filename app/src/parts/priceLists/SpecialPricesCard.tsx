import {specialPriceKey} from '@stockslip/core/prices/specialPrices';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Section} from '../../components/cards/Section';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {Skeleton} from '../../components/states/Skeleton';
import {useErrorText} from '../../hooks/useErrorText';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {SpecialPriceRow} from './SpecialPriceRow';
import {usePriceEditing} from './usePriceEditing';
import {useHasPriceLists} from './useNamedLists';
import {usePriceText} from './usePriceText';
import {useSpecialPrices, type PricesOf} from './useSpecialPrices';

const FIRST_FEW = {limit: 5};

interface Props {
  of: PricesOf & {kind: 'customer' | 'product'};
  /** A first row. */
  lead?: ReactNode;
  /** Under the card. */
  children?: ReactNode;
}

function FirstPrices({of, lead, children}: Props) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {items, error, hasMore} = useSpecialPrices(of, FIRST_FEW);
  const {add, open, sheets} = usePriceEditing(of);
  const errorText = useErrorText();
  const textOf = usePriceText(of, items);
  const note = error
    ? errorText(error)
    : items?.length === 0 && t(`priceLists.none.${of.kind}`);

  return (
    <Section title={t(`priceLists.card.${of.kind}`)} action={add}>
      <SettingsGroup>
        {lead}
        {items?.map(price => (
          <SpecialPriceRow
            key={specialPriceKey(price)}
            bare
            text={textOf(price)}
            onPress={open && (() => open(price))}
          />
        ))}
        {!items && !error && <Skeleton className="m-3.5 h-10" />}
        {note ? (
          <Text tone="muted" className="p-3.5">
            {note}
          </Text>
        ) : null}
        {hasMore && (
          <SettingsRow
            icon="list-outline"
            label={t('priceLists.showAll')}
            onPress={() => navigate('SpecialPrices', of)}
          />
        )}
      </SettingsGroup>
      {children}
      {sheets}
    </Section>
  );
}

/** A customer's or a product's first few special prices. A company with one price sees nothing. */
export function SpecialPricesCard(props: Props) {
  const {can} = usePermissions();
  return (
    useHasPriceLists() && can('seeCustomerPrices') && <FirstPrices {...props} />
  );
}
