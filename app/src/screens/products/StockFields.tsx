import {useTranslation} from 'react-i18next';
import {Section} from '../../components/cards/Section';
import {Switch} from '../../components/choices/Switch';
import {Notice} from '../../components/feedback/Notice';
import {FormSwitch, useField} from '../../components/form/fields';
import {LimitFields} from '../../parts/products/ProductFields';
import type {ProductControl} from '../../parts/products/productForm';
import type {Catalogue} from '../../sync/catalogue';
import {useHasDated} from '../../sync/useHasDated';
import {useLiveRead} from '../../sync/useLiveRead';

const PRODUCTS = ['products'] as const;
const hasServices = (catalogue: Catalogue) => catalogue.hasServices();

interface Props {
  control: ProductControl;
  /** Whether the form opened on a service. */
  wasService?: boolean;
}

/** Whether a product has stock at all, which only a company with services is asked, and its limits if so. */
export function StockFields({control, wasService}: Props) {
  const {t} = useTranslation();
  const asked = useLiveRead(PRODUCTS, hasServices).data || wasService;
  const hasDated = useHasDated();
  const {
    value: service,
    error,
    onChange,
  } = useField({control, name: 'service'});
  return (
    <>
      {asked && (
        <Switch
          label={t('products.service')}
          note={t('products.serviceHint')}
          value={Boolean(service)}
          onChange={onChange}
        />
      )}
      {error ? <Notice tone="bad" message={error} /> : null}
      {hasDated && !service && (
        <FormSwitch
          control={control}
          name="dated"
          label={t('batches.dated')}
          note={t('batches.datedHint')}
        />
      )}
      {!service && (
        <Section title={t('products.limits')}>
          <LimitFields control={control} />
        </Section>
      )}
    </>
  );
}
