import {
  newProductGroup,
  type ProductGroup,
} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {FormSelect, FormTextField} from '../../components/form/fields';
import {useCount} from '../../hooks/useCount';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {FormSheet} from '../../parts/records/FormSheet';
import {joinNotes} from '../../parts/records/joinNotes';
import {useCatalogueSaver} from '../../parts/records/useCatalogueSaver';
import {
  useCreateProductGroupMutation,
  useUpdateProductGroupMutation,
} from '../../services/listsApi';
import type {Catalogue} from '../../sync/catalogue';
import {useLists} from '../../sync/useLists';
import {useLiveRead} from '../../sync/useLiveRead';
import {useProductGroups} from '../../sync/useProductGroups';
import {ShortListScreen} from './ShortListScreen';
import {useSheetForm, type EditSheetProps} from './useSheetForm';

type Fields = z.output<typeof newProductGroup>;

function GroupSheet(props: EditSheetProps<Fields, ProductGroup>) {
  const {record, records, onClose} = props;
  const {t} = useTranslation();
  // The server refuses a namesake under one parent, and under two it is no mistake.
  const form = useSheetForm({...props, records: []}, newProductGroup, {
    name: record?.name ?? '',
    parentId: record?.parentId ?? null,
  });
  const isParent = records.some(({parentId}) => parentId === record?.id);
  const parents = records.filter(
    ({id, parentId, active}) =>
      id === record?.parentId || (active && !parentId && id !== record?.id),
  );

  return (
    <FormSheet
      title={t(`lists.groups.${record ? 'edit' : 'new'}`)}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
      />
      {!isParent && parents.length > 0 && (
        <FormSelect
          control={form.control}
          name="parentId"
          label={t('groups.parent')}
          options={[
            {value: null, label: t('groups.noParent')},
            ...parents.map(({id, name}) => ({value: id, label: name})),
          ]}
        />
      )}
    </FormSheet>
  );
}

const PRODUCTS = ['products'] as const;
const countByGroup = (catalogue: Catalogue) => catalogue.countByGroup();

export function ProductGroupsScreen() {
  const {t} = useTranslation();
  const counted = useCount();
  const {navigate} = useAppNavigation();
  const {can} = usePermissions();
  const {inOrder, under, labelOf} = useProductGroups();
  const inactive = useLists().productGroups.filter(({active}) => !active);
  const counts = useLiveRead(PRODUCTS, countByGroup, true).data;
  const saver = useCatalogueSaver<'productGroups', Fields>(
    'productGroups',
    useCreateProductGroupMutation(),
    useUpdateProductGroupMutation(),
  );

  const productsIn = (group: ProductGroup) =>
    [group, ...under(group.id)].reduce(
      (count, {id}) => count + (counts?.get(id) ?? 0),
      0,
    );

  return (
    <ShortListScreen
      list="groups"
      icon="albums-outline"
      records={[...inOrder, ...inactive]}
      mayManage={can('editProducts')}
      saver={saver}
      EditSheet={GroupSheet}
      deactivation={{
        obstacle: group =>
          (productsIn(group) > 0 || under(group.id).length > 0) &&
          t('errors.fields.group_in_use'),
      }}
      moreActions={({id}) => [
        {
          label: t('common.places.Products'),
          icon: 'pricetags-outline',
          onPress: () => navigate('Products', {groupId: id}),
        },
      ]}
      rowOf={group => ({
        ...(group.parentId && {
          icon: 'return-down-forward-outline',
          iconTone: 'muted',
        }),
        subtitle: joinNotes(
          labelOf(group.parentId),
          counts && t('tables.products', counted(productsIn(group))),
        ),
      })}
    />
  );
}
