import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useTax} from '../../hooks/useTax';
import {useAppNavigation} from '../../navigation/types';
import {
  useHasPriceLists,
  useNamedLists,
} from '../../parts/priceLists/useNamedLists';
import {joinNotes} from '../../parts/records/joinNotes';
import {useHasDated} from '../../sync/useHasDated';
import {useProductGroups} from '../../sync/useProductGroups';
import {CashRoundingRow} from './CashRoundingRow';
import {OrdersRow} from './OrdersRow';

/** The one place that names what a company can turn on. None of it shows elsewhere until it is used. */
export function OptionalFeatures() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {scaleLabels} = useSession().company;
  const {can} = usePermissions();
  const tax = useTax();
  const hasPriceLists = useHasPriceLists();
  const priceLists = useNamedLists().active;
  const hasDated = useHasDated();
  const groups = useProductGroups().top;

  return (
    <SettingsGroup title={t('settings.groups.optional')}>
      {can(tax.on ? 'seeFunds' : 'manageCompany') && (
        <SettingsRow
          icon="calculator-outline"
          label={t('tax.title')}
          value={
            tax.on
              ? joinNotes(
                  tax.name,
                  ...tax.rates.map(rate => tax.percentText(rate.percent)),
                )
              : t('tax.off')
          }
          onPress={() => navigate('Tax')}
        />
      )}
      {(can('setPrices') || (can('seeEverything') && hasPriceLists)) && (
        <SettingsRow
          icon="pricetags-outline"
          label={t('priceLists.title')}
          value={
            hasPriceLists
              ? joinNotes(...priceLists.map(({name}) => name))
              : t('priceLists.off')
          }
          onPress={() => navigate('PriceLists')}
        />
      )}
      {(can('editProducts') || (can('seeEverything') && groups.length > 0)) && (
        <SettingsRow
          icon="albums-outline"
          label={t('groups.title')}
          value={t('groups.settingsNote')}
          onPress={() => navigate('ProductGroups')}
        />
      )}
      {(can('editProducts') || (can('seeEverything') && hasDated)) && (
        <SettingsRow
          icon="calendar-outline"
          label={t('batches.title')}
          value={t('batches.settingsNote')}
          onPress={() => navigate('DatedProducts')}
        />
      )}
      {can('editProducts') && (
        <SettingsRow
          icon="car-outline"
          label={t('settings.services')}
          value={t('settings.servicesNote')}
          onPress={() => navigate('ProductForm', {kind: 'service'})}
        />
      )}
      {can('manageCompany') && <OrdersRow />}
      {can('manageCompany') && <CashRoundingRow />}
      {can('manageCompany') && (
        <SettingsRow
          icon="barcode-outline"
          label={t('scanning.scale.title')}
          value={t(`scanning.scale.kinds.${scaleLabels}`)}
          onPress={() => navigate('ScaleLabels')}
        />
      )}
    </SettingsGroup>
  );
}
