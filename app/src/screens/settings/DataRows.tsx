import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {useHasPriceLists} from '../../parts/priceLists/useNamedLists';

/** The imports and exports that the user may make. */
export function DataRows() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {can} = usePermissions();
  const hasPriceLists = useHasPriceLists();

  return (
    <SettingsGroup title={t('settings.groups.data')}>
      {can('editProducts') && (
        <SettingsRow
          icon="pricetags-outline"
          label={t('settings.importProducts')}
          onPress={() => navigate('Import', {kind: 'products'})}
        />
      )}
      {(can('editCustomers') || can('editSuppliers')) && (
        <SettingsRow
          icon="person-add-outline"
          label={t('settings.importPartners')}
          onPress={() => navigate('Import', {kind: 'partners'})}
        />
      )}
      {can('useMemberCards') && (
        <SettingsRow
          icon="card-outline"
          label={t('settings.importMembers')}
          onPress={() => navigate('Import', {kind: 'cards'})}
        />
      )}
      {can('setPrices') && hasPriceLists && (
        <SettingsRow
          icon="pricetag-outline"
          label={t('imports.prices.title')}
          onPress={() => navigate('Import', {kind: 'prices'})}
        />
      )}
      {can('readAllDocuments') && (
        <SettingsRow
          icon="cloud-download-outline"
          label={t('settings.export')}
          value={t(
            can('seeEverything') ? 'settings.exportNote' : 'journal.exportNote',
          )}
          onPress={() => navigate('Export')}
        />
      )}
    </SettingsGroup>
  );
}
