import {useTranslation} from 'react-i18next';
import {ProgressBar} from '../../components/basics/ProgressBar';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/cards/Card';
import {Screen} from '../../components/screen/Screen';
import {CameraPanel} from '../../parts/scanning/CameraPanel';
import {HandheldScanner} from '../../parts/scanning/HandheldScanner';
import {useReceiveDraft} from './useReceiveDraft';

export function ReceiveDraftScreen() {
  const {t} = useTranslation();
  const {parts, onScan} = useReceiveDraft();
  const total = parts[0]?.count ?? 0;
  const missing = Array.from({length: total}, (_, index) => index + 1).filter(
    position => !parts.some(part => part.position === position),
  );
  const progress = t('handover.progress', {read: parts.length, total});

  return (
    <Screen title={t('handover.receiveTitle')}>
      <CameraPanel
        shape="qr"
        onScan={onScan}
        hint={missing.length > 0 ? undefined : t('handover.receiveHow')}
      />
      <HandheldScanner onScan={onScan} />
      {missing.length > 0 && (
        <Card className="gap-2">
          <Text variant="strong" aria-live="polite">
            {progress}
          </Text>
          <ProgressBar label={progress} value={parts.length / total} />
          <Text variant="caption">
            {t('handover.missing', {positions: missing.join(', ')})}
          </Text>
        </Card>
      )}
    </Screen>
  );
}
