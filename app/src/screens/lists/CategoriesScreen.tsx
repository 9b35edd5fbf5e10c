import {newCategory, type Category} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {FormSelect, FormTextField} from '../../components/form/fields';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';
import {FormSheet} from '../../parts/records/FormSheet';
import {joinNotes} from '../../parts/records/joinNotes';
import {useCatalogueSaver} from '../../parts/records/useCatalogueSaver';
import {FormTaxRateField} from '../../parts/tax/TaxRateField';
import {
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
} from '../../services/listsApi';
import {useCategories} from '../../sync/useLists';
import {ShortListScreen} from './ShortListScreen';
import {useSheetForm, type EditSheetProps} from './useSheetForm';

const looks = {
  expense: {icon: 'arrow-up-circle-outline', iconTone: 'bad'},
  income: {icon: 'arrow-down-circle-outline', iconTone: 'good'},
} as const;

type Fields = z.output<typeof newCategory>;

function CategorySheet(props: EditSheetProps<Fields, Category>) {
  const {record, onClose} = props;
  const {t} = useTranslation();
  const form = useSheetForm(props, newCategory, {
    name: record?.name ?? '',
    kind: record?.kind ?? 'expense',
    taxRateId: record?.taxRateId ?? null,
  });
  return (
    <FormSheet
      title={t(`lists.categories.${record ? 'edit' : 'new'}`)}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
      />
      <FormSelect
        control={form.control}
        name="kind"
        label={t('lists.categories.kind')}
        options={newCategory.shape.kind.options.map(value => ({
          value,
          label: t(`lists.categories.${value}`),
        }))}
      />
      <FormTaxRateField control={form.control} name="taxRateId" />
    </FormSheet>
  );
}

export function CategoriesScreen() {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {labelOf} = useTax();
  const saver = useCatalogueSaver<'categories', Fields>(
    'categories',
    useCreateCategoryMutation(),
    useUpdateCategoryMutation(),
  );
  const byKind = [...useCategories()].sort((a, b) =>
    a.kind.localeCompare(b.kind),
  );
  return (
    <ShortListScreen
      list="categories"
      icon="folder-outline"
      records={byKind}
      mayManage={can('editCategories')}
      saver={saver}
      EditSheet={CategorySheet}
      rowOf={({kind, taxRateId}) => ({
        ...looks[kind],
        subtitle: joinNotes(
          t(`lists.categories.${kind}`),
          taxRateId && labelOf(taxRateId),
        ),
      })}
    />
  );
}
