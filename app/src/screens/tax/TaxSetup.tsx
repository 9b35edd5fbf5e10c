import {taxSetup} from '@stockslip/core/api/records';
import {
  shelfPricesIncludeTax,
  suggestedTaxName,
  taxNameOf,
} from '@stockslip/core/company/tax';
import {isUsuallyTaxed} from '@stockslip/core/records/starters';
import {useState} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/IconButton';
import {Section} from '../../components/cards/Section';
import {useToast} from '../../components/feedback/useToast';
import {useAppForm} from '../../components/form/useAppForm';
import {Screen} from '../../components/screen/Screen';
import {useLanguage} from '../../hooks/useLanguage';
import {useSession} from '../../hooks/useSession';
import {useSetUpTaxMutation} from '../../services/companyApi';
import {useCategories} from '../../sync/useLists';
import {usePull} from '../../sync/useSync';
import {
  IncludesTaxSwitch,
  PRICE_SETTINGS,
  RateFields,
  TaxNameField,
} from './TaxFields';
import {UnratedChoices} from './UnratedChoices';
import {useRateUses} from './useRateUses';

/** Each keeps its id, so that a second try after a lost connection creates none twice. */
const blankRate = (name: string) => ({id: uuid(), name, percent: ''});

/** Everything that turning tax on takes, in one form. */
export function TaxSetup({onDone}: {onDone: () => void}) {
  const {t} = useTranslation();
  const toast = useToast();
  const pull = usePull();
  const {company} = useSession();
  const language = useLanguage();
  const [setUpTax] = useSetUpTaxMutation();
  const {products} = useRateUses()(null);
  const categories = useCategories().filter(
    ({active, kind}) => active && kind === 'expense',
  );
  const [first] = useState(() => blankRate(t('tax.setup.standard')));
  const [chosen, setChosen] = useState({
    products: true,
    categoryIds: categories.filter(isUsuallyTaxed).map(({id}) => id),
  });

  const {control, submit, busy, unsaved} = useAppForm({
    schema: taxSetup,
    defaultValues: {
      taxName: company.taxName ?? suggestedTaxName(company, language),
      retailIncludesTax: shelfPricesIncludeTax(company),
      wholesaleIncludesTax: company.wholesaleIncludesTax,
      rates: [first],
    },
    async onSubmit(setup) {
      const saved = await setUpTax({body: {...setup, ...chosen}}).unwrap();
      await pull();
      toast({
        tone: 'good',
        message: t('tax.setup.done', {tax: taxNameOf(saved, language)}),
      });
      onDone();
    },
  });
  const {fields, append, remove} = useFieldArray({control, name: 'rates'});

  return (
    <Screen
      title={t('tax.setup.title')}
      unsaved={unsaved}
      footer={
        <Button
          label={t('tax.setup.turnOn')}
          submits
          busy={busy}
          onPress={submit}
        />
      }
    >
      <TaxNameField control={control} name="taxName" />
      <Section
        title={t('tax.rates.title')}
        action={{
          label: t('tax.setup.addRate'),
          onPress: () =>
            append(
              blankRate(fields.length === 1 ? t('tax.setup.reduced') : ''),
            ),
        }}
      >
        {fields.map(({id}, index) => (
          <View key={id} className="flex-row items-start">
            <RateFields
              control={control}
              name={`rates.${index}.name`}
              percent={`rates.${index}.percent`}
            />
            {fields.length > 1 && (
              <View className="mt-6 w-11">
                {index > 0 && (
                  <IconButton
                    label={t('tax.setup.removeRate')}
                    icon="trash-outline"
                    size={20}
                    tone="bad"
                    onPress={() => remove(index)}
                  />
                )}
              </View>
            )}
          </View>
        ))}
      </Section>
      <Section title={t('products.prices')}>
        {PRICE_SETTINGS.map(name => (
          <IncludesTaxSwitch key={name} control={control} name={name} />
        ))}
      </Section>
      {products + categories.length > 0 && (
        <Section title={t('tax.setup.apply')}>
          <UnratedChoices
            products={products}
            categories={categories}
            value={chosen}
            onChange={setChosen}
          />
        </Section>
      )}
      <Text variant="caption">
        {t('tax.setup.about')} {t('tax.notCertified')}
      </Text>
    </Screen>
  );
}
