import {useCallback, useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Presence} from '../../components/overlays/presence';
import type {CameraProps} from '../../devices/scanner';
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
}

// A camera's picture is dark in either theme.
const {accent, good, bad} = palettes.dark;
const aimColors = {waiting: accent, accepted: good, refused: bad};

export function Viewfinder({
  onScan,
  shape = 'barcode',
  onFailure,
}: ViewfinderProps & Pick<CameraProps, 'onFailure'>) {
  'use memo';
  const {t} = useTranslation();
  const {CameraView} = useDevices().scanner;
  const presence = useContext(Presence);
  const scan = useScanQueue(onScan);
  const [reply, setReply] = useState<ScanReply>();
  const [asking, setAsking] = useState(false);
  const [codeInView, setCodeInView] = useState(false);
  const [codes] = useState(() => watchCodesInView(() => setCodeInView(false)));
  useEffect(() => codes.forget, [codes]);

  const onRead = useCallback(
    async (code: string) => {
      if (!codes.see(code)) return;
      setCodeInView(true);
      if (presence === 'inFront') setReply(await scan(code));
    },
    [codes, presence, scan],
  );

  return (
    <View
      role="group"
      aria-label={t('scanning.camera')}
      aria-busy={codeInView}
      className="flex-1 items-center justify-center"
    >
      {presence !== 'offScreen' && (
        <CameraView
          onRead={onRead}
          onAsking={setAsking}
          onFailure={onFailure}
        />
      )}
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
        {asking && (
          <Text
            variant="small"
            tone="onPrimary"
            className="bg-scrim px-2 text-center"
          >
            {t('scanning.asking')}
          </Text>
        )}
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
