import type {InspectionProgress} from '@stockslip/core/inspection/progress';
import {isZero} from '@stockslip/core/numbers/decimal';
import type {InspectionJob} from '@stockslip/core/picking/drafts';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';

function hintFor({inspected, shortLines, canFinish}: InspectionProgress) {
  if (isZero(inspected)) return 'start';
  if (shortLines === 0) return 'complete';
  return canFinish ? 'partial' : 'short';
}

interface Props {
  job: InspectionJob;
  progress: InspectionProgress;
  onFinish: () => void;
}

export function FinishBar({job, progress, onFinish}: Props) {
  'use memo';
  const {t} = useTranslation();
  const hint = hintFor(progress);
  const count = progress.shortLines;
  return (
    <>
      <Text variant="caption" className="text-center">
        {hint === 'partial' && job !== 'inspect'
          ? t(`picking.jobs.${job}.short`, {count})
          : t(`inspection.hints.${hint}`, {count})}
      </Text>
      <Button
        label={t('inspection.finish')}
        disabled={!progress.canFinish}
        onPress={onFinish}
      />
    </>
  );
}
