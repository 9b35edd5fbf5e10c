import {useTranslation} from 'react-i18next';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {useFeedback} from '../../components/feedback/context';
import {useAttempt} from '../../hooks/useAttempt';
import {useSession} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useUpdateCompanyMutation} from '../../services/companyApi';
import {useCatalogue} from '../../sync/useCatalogue';

/** Turns orders on, or off again once none is open. */
export function OrdersRow() {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const catalogue = useCatalogue();
  const {navigate} = useAppNavigation();
  const {confirm, toast} = useFeedback();
  const {usesOrders: on} = useSession().company;
  const [updateCompany] = useUpdateCompanyMutation();

  async function askAndSwitch() {
    if (on && (await catalogue.orders()).length > 0)
      return toast({message: t('orders.setting.stillOpen'), tone: 'caution'});
    const sure = await confirm({
      title: t('orders.title'),
      message: t(on ? 'orders.setting.offMessage' : 'orders.setting.about'),
      confirmLabel: t(on ? 'orders.setting.turnOff' : 'orders.setting.turnOn'),
    });
    if (!sure) return;
    await updateCompany({body: {usesOrders: !on}}).unwrap();
    if (!on) navigate('Orders');
  }

  return (
    <SettingsRow
      icon="clipboard-outline"
      label={t('orders.title')}
      value={t(on ? 'orders.setting.on' : 'orders.setting.off')}
      onPress={() => attempt(askAndSwitch)}
    />
  );
}
