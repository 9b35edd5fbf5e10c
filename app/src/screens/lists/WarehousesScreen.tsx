import {newWarehouse, type Warehouse} from '@stockslip/core/api/records';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {FormTextField} from '../../components/form/fields';
import {usePermissions} from '../../hooks/usePermissions';
import {
  useCreateWarehouseMutation,
  useUpdateWarehouseMutation,
} from '../../services/listsApi';
import {useWarehouses} from '../../sync/useLists';
import {FormSheet} from '../records/FormSheet';
import {useKeptSaver} from '../records/useKeptSaver';
import {useRecordForm, type Saver} from '../records/useRecordForm';
import {ShortListScreen, type EditSheetProps} from './ShortListScreen';

function useSaver(): Saver<z.output<typeof newWarehouse>, Warehouse> {
  return useKeptSaver(
    'warehouses',
    useCreateWarehouseMutation(),
    useUpdateWarehouseMutation(),
  );
}

function WarehouseSheet({record, onClose}: EditSheetProps<Warehouse>) {
  const {t} = useTranslation();
  const form = useRecordForm({
    id: record?.id,
    schema: newWarehouse,
    defaultValues: {name: record?.name ?? ''},
    saver: useSaver(),
    onSaved: onClose,
  });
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
  const {can} = usePermissions();
  const {update} = useSaver();
  const warehouses = useWarehouses();
  return (
    <ShortListScreen
      list="warehouses"
      icon="business-outline"
      records={warehouses}
      mayManage={can('manageCompany')}
      update={update}
      EditSheet={WarehouseSheet}
    />
  );
}
