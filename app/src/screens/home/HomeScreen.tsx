import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {FanButton} from '../../components/buttons/FanButton';
import {Screen} from '../../components/screen/Screen';
import {useWide} from '../../hooks/useLayout';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {SyncProgress} from '../../parts/records/SyncProgress';
import {reload, TAGS} from '../../services/api';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {usePull} from '../../sync/useSync';
import {BrowserNotices} from './BrowserNotices';
import {DocumentTiles} from './DocumentTiles';
import {FirstSteps} from './FirstSteps';
import {HomeFigures} from './HomeFigures';
import {Reminders} from './Reminders';
import {WideHome} from './WideHome';

export function HomeScreen({navigation: {navigate}}: ScreenProps<'Home'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {company} = useSession();
  const {can, canPost, onlyReads} = usePermissions();
  const wide = useWide();
  const pull = usePull();
  const settledIn = useAppSelector(state =>
    state.preferences.pastFirstSteps.includes(company.id),
  );

  const offers: (Action | false)[] = [
    (canPost('sale') || canPost('count')) && {
      label: t('home.receiveDraft'),
      icon: 'qr-code-outline',
      onPress: () => navigate('ReceiveDraft'),
    },
    can('useMemberCards') && {
      label: t('home.newMember'),
      icon: 'card-outline',
      onPress: () => navigate('MemberForm'),
    },
    (can('editCustomers') || can('editSuppliers')) && {
      label: t('home.newPartner'),
      icon: 'person-add-outline',
      onPress: () => navigate('PartnerForm'),
    },
    can('editProducts') && {
      label: t('home.newProduct'),
      icon: 'pricetag-outline',
      onPress: () => navigate('ProductForm'),
    },
  ];
  const shortcuts = offers.filter(action => action !== false);

  const refresh = () => Promise.all([dispatch(reload(TAGS)), pull()]);

  return (
    <Screen title={t('common.places.Home')} onRefresh={refresh} span="page">
      <BrowserNotices />
      {can('manageCompany') && !settledIn && (
        <FirstSteps companyId={company.id} />
      )}

      <SyncProgress />
      {wide ? (
        <WideHome shortcuts={shortcuts} />
      ) : (
        <>
          <HomeFigures />
          <Reminders />
          <DocumentTiles />
          {!onlyReads && (
            <FanButton label={t('home.shortcuts')} actions={shortcuts} />
          )}
        </>
      )}
    </Screen>
  );
}
