import type {InspectionMode} from '@stockslip/core/drafts/draft';
import type {InspectionProgress} from '@stockslip/core/inspection/progress';
import type {InspectionJob} from '@stockslip/core/picking/drafts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {IconButton} from '../../components/buttons/IconButton';
import {Chip} from '../../components/choices/Chip';
import {SearchField} from '../../components/inputs/SearchField';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {CameraPanel} from '../../parts/scanning/CameraPanel';
import {HandheldScanner} from '../../parts/scanning/HandheldScanner';
import type {ScanHandler} from '../../parts/scanning/scanReply';
import {useKeyboardScanner} from '../../parts/scanning/useKeyboardScanner';
import {useRememberedSwitch} from '../../parts/scanning/useRememberedSwitch';

const MODES = ['normal', 'partial'] as const;

interface Props {
  job: InspectionJob;
  mode: InspectionMode;
  progress: InspectionProgress;
  query: string;
  onMode: (mode: InspectionMode) => void;
  onQuery: (query: string) => void;
  onScan: ScanHandler;
}

/** The camera or the field, since a small phone has no room for both above the lines. */
export function InspectionToolbar({
  job,
  mode,
  progress,
  query,
  onMode,
  onQuery,
  onScan,
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const [byKeyboard, setByKeyboard] = useRememberedSwitch(
    'inspectByKeyboard',
    useLayout() === 'desk',
  );
  const keyboardScanner = useKeyboardScanner(onScan, query, onQuery);

  return (
    <>
      <HandheldScanner onScan={onScan} />
      {byKeyboard === false && <CameraPanel onScan={onScan} />}
      {byKeyboard && (
        <SearchField
          {...keyboardScanner}
          autoFocus
          placeholder={t('inspection.search')}
          onScan={() => {
            onQuery('');
            setByKeyboard(false);
          }}
        />
      )}
      <View className="-my-[5px] flex-row items-center gap-2">
        {(job === 'inspect' || mode === 'normal') &&
          MODES.map(option => (
            <Chip
              key={option}
              label={t(`inspection.modes.${option}`)}
              selected={option === mode}
              onPress={() => option !== mode && onMode(option)}
            />
          ))}
        <Text variant="caption" className="flex-1 text-right">
          {t(
            job === 'inspect'
              ? 'inspection.progress'
              : `picking.jobs.${job}.progress`,
            {
              inspected: format.qty(progress.inspected.toString()),
              ordered: format.qty(progress.ordered.toString()),
            },
          )}
        </Text>
      </View>
      {byKeyboard === false && (
        <View className="absolute right-5 top-5 rounded-full bg-scrim/70">
          <IconButton
            label={t('inspection.useKeyboard')}
            icon="keypad-outline"
            size={20}
            tone="onPrimary"
            onPress={() => setByKeyboard(true)}
          />
        </View>
      )}
    </>
  );
}
