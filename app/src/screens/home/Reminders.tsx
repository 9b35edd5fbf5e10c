import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {IconName} from '../../components/basics/Icon';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {useCramped} from '../../components/basics/useTextRoom';
import {Card} from '../../components/cards/Card';
import {selectWaitingClosings} from '../../features/closings/sending';
import {
  selectDraftCount,
  selectWaitingCount,
} from '../../features/drafts/selectors';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useWaitingClosing} from '../../parts/cash/useWaitingClosing';
import {useVans} from '../../parts/vans/useVans';
import {useWarningCounts} from '../../services/warningsApi';
import {useAppSelector} from '../../store/hooks';
import type {Tone} from '../../theme/colors';
import {useOrdersDue} from './useOrdersDue';
import {warningsNote} from './warningsNote';

/** What is waiting for the user: drafts, warnings, orders and vans. */
export function Reminders() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {onlyReads} = usePermissions();
  const {usesOrders} = useSession().company;
  const drafts = useAppSelector(selectDraftCount);
  const waiting = useAppSelector(selectWaitingCount);
  const [closing] = useAppSelector(selectWaitingClosings);
  const {describe, open} = useWaitingClosing();
  const warnings = useWarningCounts();

  return (
    <View className="flex-row flex-wrap gap-3">
      {closing && (
        <Reminder
          icon="cloud-upload-outline"
          tone="caution"
          title={describe(closing).waits}
          note={describe(closing).name}
          onPress={() => open(closing)}
        />
      )}
      {!onlyReads && (
        <Reminder
          icon={waiting ? 'cloud-upload-outline' : 'create-outline'}
          tone={waiting ? 'caution' : 'accent'}
          title={t('home.drafts', {count: drafts})}
          note={waiting ? t('home.toPost', {waiting}) : t('home.onThisPhone')}
          onPress={() => navigate('Drafts')}
        />
      )}
      <Reminder
        icon="warning-outline"
        tone={warnings.total > 0 ? 'caution' : 'accent'}
        title={
          warnings.known
            ? t('home.warnings', {count: warnings.total})
            : t('common.places.Warnings')
        }
        note={warningsNote(warnings, t)}
        onPress={() => navigate('Warnings')}
      />
      {usesOrders && <OrdersDue />}
      <VansOut />
    </View>
  );
}

function OrdersDue() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <Reminder
      {...useOrdersDue()}
      icon="clipboard-outline"
      title={t('orders.title')}
      onPress={() => navigate('Orders')}
    />
  );
}

/** The way to settling, for those who have a van to settle. */
function VansOut() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const names = new Set(useVans().toSettle.map(van => van.warehouse.name));
  if (names.size === 0) return null;
  return (
    <Reminder
      icon="bus-outline"
      title={t('settleVan.title')}
      note={[...names].join(', ')}
      onPress={() => navigate('SettleVan')}
    />
  );
}

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  note: string;
  onPress: () => void;
}

/** Always two abreast, so that they leave the first tiles in view. */
function Reminder({icon, tone, title, note, onPress}: Props) {
  const cramped = useCramped();
  return (
    <Card
      flush
      onPress={onPress}
      className="grow basis-[45%] flex-row items-center gap-2 py-2.5 pl-2.5 pr-0.5"
    >
      {!cramped && <IconTile icon={icon} tone={tone} size="sm" />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{note}</Text>
      </View>
    </Card>
  );
}
