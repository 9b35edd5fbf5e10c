import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/cards/Section';
import {FormTextField, useField} from '../../components/form/fields';
import {PickerField} from '../../components/inputs/PickerField';
import {GroupField} from '../../parts/groups/GroupField';
import {PartnerPicker} from '../../parts/partners/PartnerPicker';
import type {ProductControl} from '../../parts/products/productForm';
import {useProductGroups} from '../../sync/useProductGroups';
import {usePartner} from '../../sync/useRecords';

/** Where a product belongs: its group, its supplier and its shelf. */
export function PlacingFields({control}: {control: ProductControl}) {
  const {t} = useTranslation();
  const {top} = useProductGroups();
  const group = useField({control, name: 'groupId'});
  const supplier = useField({control, name: 'supplierId'});
  const supplierName = usePartner(supplier.value as string | null).data?.name;
  const [choosing, setChoosing] = useState(false);

  return (
    <Section title={t('groups.placing')}>
      {(top.length > 0 || Boolean(group.value)) && (
        <GroupField
          label={t('groups.one')}
          value={group.value as string | null}
          error={group.error}
          onChange={group.onChange}
        />
      )}
      <PickerField
        label={t('groups.supplier')}
        value={supplierName}
        placeholder={t('common.none')}
        error={supplier.error}
        onPress={() => setChoosing(true)}
      />
      <PartnerPicker
        visible={choosing}
        kind="supplier"
        none={{label: t('common.none'), onPick: () => supplier.onChange(null)}}
        onPick={({id}) => supplier.onChange(id)}
        onClose={() => setChoosing(false)}
      />
      <FormTextField
        control={control}
        name="shelf"
        optional
        label={t('groups.shelf')}
        placeholder={t('groups.shelfExample')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Section>
  );
}
