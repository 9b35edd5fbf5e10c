import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useDevices} from '../../devices/useDevices';
import {classes} from '../../theme/classes';
import {palettes} from '../../theme/colors';
import {watchCodesInView} from './codesInView';
import type {ScanHandler, ScanReply} from './scanReply';
import {useScanQueue} from './useScanQueue';

export interface ViewfinderProps {
  onScan: ScanHandler;
  /** What to aim at. Every kind of code is read either way. */
  shape?: 'barcode' | 'qr';
  /** Ignores what it sees, as while a sheet covers it. */
  paused?: boolean;
}

// A camera's picture is dark in either theme.
const {accent, good, bad} = palettes.dark;
const aimColors = {waiting: accent, accepted: good, refused: bad};

/** Unlike useIsFocused, this also works outside a navigator, as on Sign-in. */
function useOnFrontScreen() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = (['focus', 'blur'] as const).map(event =>
        navigation?.addListener(event, onChange),
      );
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export function Viewfinder({
  onScan,
  shape = 'barcode',
  paused,
}: ViewfinderProps) {
  const {t} = useTranslation();
  const {CameraView} = useDevices().scanner;
  const onFrontScreen = useOnFrontScreen();
  const scan = useScanQueue(onScan);
  const [reply, setReply] = useState<ScanReply>();
  const [codeInView, setCodeInView] = useState(false);
  const [codes] = useState(() => watchCodesInView(() => setCodeInView(false)));
  useEffect(() => codes.forget, [codes]);

  const onRead = useCallback(
    async (code: string) => {
      if (!codes.see(code)) return;
      setCodeInView(true);
      if (!paused) setReply(await scan(code));
    },
    [codes, paused, scan],
  );

  return (
    <View
      role="group"
      aria-label={t('scanning.camera')}
      aria-busy={codeInView}
      className="flex-1 items-center justify-center"
    >
      {onFrontScreen && <CameraView onRead={onRead} />}
      <View
        className={classes(
          'items-center justify-center rounded-control border-2',
          shape === 'qr' ? 'h-52 w-52' : 'h-3/5 w-2/3',
        )}
        style={{
          borderColor: aimColors[(codeInView && reply?.outcome) || 'waiting'],
        }}
      >
        <View className="opacity-50">
          <Icon
            name={shape === 'qr' ? 'qr-code-outline' : 'barcode-outline'}
            size={48}
            tone="onPrimary"
          />
        </View>
      </View>
      <View
        role="status"
        aria-live="polite"
        className="absolute inset-x-2 bottom-2 items-center"
      >
        {reply?.outcome === 'accepted' && reply.message !== '' && (
          <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-primary px-3 py-1">
            <Icon name="checkmark-circle" size={16} tone="onPrimary" />
            <Text
              variant="small"
              tone="onPrimary"
              numberOfLines={1}
              ellipsizeMode="middle"
              className="shrink"
            >
              {reply.message}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
