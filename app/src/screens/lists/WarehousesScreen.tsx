import {newWarehouse, type Warehouse} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {FormTextField} from '../../components/form/fields';
import {usePermissions} from '../../hooks/usePermissions';
import {FormSheet} from '../../parts/records/FormSheet';
import {useCatalogueSaver} from '../../parts/records/useCatalogueSaver';
import {
  useCreateWarehouseMutation,
  useUpdateWarehouseMutation,
} from '../../services/listsApi';
import {useCatalogue} from '../../sync/useCatalogue';
import {useWarehouses} from '../../sync/useLists';
import {ShortListScreen} from './ShortListScreen';
import {usePlaceDeactivation} from './usePlaceDeactivation';
import {useSheetForm, type EditSheetProps} from './useSheetForm';

type Fields = z.output<typeof newWarehouse>;

function WarehouseSheet(props: EditSheetProps<Fields, Warehouse>) {
  const {record, onClose} = props;
  const {t} = useTranslation();
  const form = useSheetForm(props, newWarehouse, {name: record?.name ?? ''});
  return (
    <FormSheet
      title={t(`lists.warehouses.${record ? 'edit' : 'new'}`)}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function WarehousesScreen() {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const {can} = usePermissions();
  const saver = useCatalogueSaver<'warehouses', Fields>(
    'warehouses',
    useCreateWarehouseMutation(),
    useUpdateWarehouseMutation(),
  );
  const warehouses = useWarehouses();
  const deactivation = usePlaceDeactivation(
    warehouses,
    'defaultWarehouseId',
    async ({id}) => {
      const count = await catalogue.countHeldIn(id);
      return count > 0 && t('records.deactivate.warehouse', {count});
    },
  );
  return (
    <ShortListScreen
      list="warehouses"
      icon="business-outline"
      records={warehouses}
      mayManage={can('manageCompany')}
      saver={saver}
      deactivation={deactivation}
      EditSheet={WarehouseSheet}
    />
  );
}
