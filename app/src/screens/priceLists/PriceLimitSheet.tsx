import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormDecimalField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {useSession} from '../../hooks/useSession';
import {percentAsTyped, typedDiscount} from '../../parts/records/figures';
import {FormSheet} from '../../parts/records/FormSheet';
import {useUpdateCompanyMutation} from '../../services/companyApi';

const schema = z.object({priceLimit: typedDiscount.nullable()});

export function PriceLimitSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {priceLimit} = useSession().company;
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useAppForm({
    schema,
    defaultValues: {
      priceLimit: priceLimit ? percentAsTyped(priceLimit) || '0' : null,
    },
    onSubmit: (_, body) => updateCompany({body}).unwrap().then(onClose),
  });
  return (
    <FormSheet
      title={t('priceLists.limit.title')}
      form={form}
      onClose={onClose}
    >
      <FormDecimalField
        control={form.control}
        name="priceLimit"
        optional
        label={t('priceLists.limit.field')}
        hint={t('priceLists.limit.hint')}
        placeholder={t('priceLists.limit.none')}
        suffix="%"
      />
    </FormSheet>
  );
}
