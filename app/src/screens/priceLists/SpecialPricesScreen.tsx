import {useTranslation} from 'react-i18next';
import {IconTile} from '../../components/basics/IconTile';
import {Button} from '../../components/buttons/Button';
import {Screen} from '../../components/screen/Screen';
import type {ScreenProps} from '../../navigation/types';
import {usePriceEditing} from '../../parts/priceLists/usePriceEditing';
import {useNamedLists} from '../../parts/priceLists/useNamedLists';
import {RecordHeading} from '../../parts/records/RecordHeading';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {usePartner, useProduct} from '../../sync/useRecords';
import {SpecialPriceList} from './SpecialPriceList';

/** A customer's agreed prices, or a product's special ones. */
export function SpecialPricesScreen({
  route: {params: of},
}: ScreenProps<'SpecialPrices'>) {
  const {t} = useTranslation();
  const {add, open, sheets} = usePriceEditing(of);
  const {listOf} = useNamedLists();
  const ofCustomer = of.kind === 'customer';
  const partner = usePartner(ofCustomer ? of.id : null);
  const product = useProduct(ofCustomer ? null : of.id);
  const title = t(`priceLists.screen.${of.kind}`);
  const note =
    product.data?.code ??
    listOf(partner.data?.priceListId)?.name ??
    t('priceLists.noList');

  return (
    <RecordScreen<{name: string}>
      title={title}
      query={ofCustomer ? partner : product}
    >
      {({name}) => (
        <Screen
          title={title}
          scroll={false}
          span="page"
          footer={add && <Button {...add} />}
        >
          <SpecialPriceList
            of={of}
            about={t(`priceLists.about.${of.kind}`)}
            open={open}
            heading={
              <RecordHeading
                picture={
                  <IconTile
                    icon={ofCustomer ? 'person-outline' : 'cube-outline'}
                  />
                }
                name={name}
                note={note}
              />
            }
          />
          {sheets}
        </Screen>
      )}
    </RecordScreen>
  );
}
