import type {InspectionProgress} from '@stockslip/core/inspection/progress';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';

function hintFor({inspected, shortLines, canFinish}: InspectionProgress) {
  if (isZero(inspected)) return 'start';
  if (shortLines === 0) return 'complete';
  return canFinish ? 'partial' : 'short';
}

interface Props {
  progress: InspectionProgress;
  onFinish: () => void;
}

export function FinishBar({progress, onFinish}: Props) {
  'use memo';
  const {t} = useTranslation();
  return (
    <>
      <Text variant="caption" className="text-center">
        {t(`inspection.hints.${hintFor(progress)}`, {
          count: progress.shortLines,
        })}
      </Text>
      <Button
        label={t('inspection.finish')}
        disabled={!progress.canFinish}
        onPress={onFinish}
      />
    </>
  );
}
