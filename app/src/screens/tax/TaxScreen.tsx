import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {ErrorState} from '../../components/states/ErrorState';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {usePermissions} from '../../hooks/usePermissions';
import {useLists} from '../../sync/useLists';
import {useFirstPull, usePull} from '../../sync/useSync';
import {TaxRates} from './TaxRates';
import {TaxSetup} from './TaxSetup';

function RatesOrSetup() {
  const {taxRates} = useLists();
  const {can} = usePermissions();
  // The new rates may be pushed before the reply, which the form must stay for.
  const [settingUp, setSettingUp] = useState(
    taxRates.length === 0 && can('manageCompany'),
  );
  return settingUp ? (
    <TaxSetup onDone={() => setSettingUp(false)} />
  ) : (
    <TaxRates />
  );
}

export function TaxScreen() {
  const {t} = useTranslation();
  const {done, error} = useFirstPull();
  const pull = usePull();
  if (done) return <RatesOrSetup />;
  return (
    <Screen title={t('tax.title')}>
      {error ? <ErrorState error={error} onRetry={pull} /> : <ListSkeleton />}
    </Screen>
  );
}
