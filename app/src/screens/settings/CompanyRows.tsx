import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useClosedText} from './useClosedText';

/** The settings that the whole company shares, as far as the user may see them. */
export function CompanyRows() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {company} = useSession();
  const {can} = usePermissions();
  const closedText = useClosedText();
  const manages = can('manageCompany');

  return (
    <>
      {can('seeEverything') && (
        <SettingsGroup title={t('settings.groups.business')}>
          {manages && (
            <SettingsRow
              icon="storefront-outline"
              label={t('settings.company.title')}
              choice={`${company.name} · ${company.currency}`}
              onPress={() => navigate('Company')}
            />
          )}
          {manages && (
            <SettingsRow
              icon="document-text-outline"
              label={t('invoices.profile.title')}
              value={t('invoices.profile.note')}
              onPress={() => navigate('BusinessProfile')}
            />
          )}
          <SettingsRow
            icon="people-outline"
            label={t('staff.title')}
            onPress={() => navigate('Staff')}
          />
          <SettingsRow
            icon="business-outline"
            label={t('settings.warehouses')}
            onPress={() => navigate('Warehouses')}
          />
        </SettingsGroup>
      )}
      <SettingsGroup title={t('settings.groups.books')}>
        {can('seeFunds') && (
          <SettingsRow
            icon="wallet-outline"
            label={t('settings.accounts')}
            onPress={() => navigate('Accounts')}
          />
        )}
        {(can('editCategories') || can('seeEverything')) && (
          <SettingsRow
            icon="folder-open-outline"
            label={t('settings.categories')}
            value={t('settings.categoriesNote')}
            onPress={() => navigate('Categories')}
          />
        )}
        {manages && (
          <SettingsRow
            icon="options-outline"
            label={t('settings.entry')}
            value={t('settings.entryNote')}
            onPress={() => navigate('EntryConfig')}
          />
        )}
        {manages && (
          <SettingsRow
            icon="lock-closed-outline"
            label={t('settings.closing.title')}
            choice={closedText(company.closedThrough)}
            onPress={() => navigate('CloseBooks')}
          />
        )}
      </SettingsGroup>
    </>
  );
}
