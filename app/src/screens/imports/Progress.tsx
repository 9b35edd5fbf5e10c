import type {ImportProgress} from '@stockslip/core/imports/preview';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {ProgressBar} from '../../components/basics/ProgressBar';
import {Text} from '../../components/basics/Text';
import {useCount} from '../../hooks/useCount';
import {useGetImportProgressQuery} from '../../services/importsApi';
import {useColors} from '../../theme/useColors';

const POLL_MS = 700;

/** About how much of a commit's time goes on checking its rows. */
const CHECKING_SHARE = 0.25;

const SENDING: ImportProgress = {stage: 'none', done: 0, total: 0};

function shareDone({stage, done, total}: ImportProgress, committing: boolean) {
  const share = total > 0 ? done / total : 0;
  if (!committing) return share;
  return stage === 'storing'
    ? CHECKING_SHARE + share * (1 - CHECKING_SHARE)
    : share * CHECKING_SHARE;
}

/** How far the server is, asked for as long as this is shown. */
export function Progress({committing}: {committing: boolean}) {
  const {t} = useTranslation();
  const colors = useColors();
  const count = useCount();
  const {data: progress = SENDING} = useGetImportProgressQuery(undefined, {
    pollingInterval: POLL_MS,
  });
  const label = t(`imports.stages.${progress.stage}`, {
    done: count(progress.done).n,
    total: count(progress.total).n,
  });

  return (
    <View className="min-h-[50px] justify-center gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="strong" className="flex-1">
          {label}
        </Text>
      </View>
      <ProgressBar label={label} value={shareDone(progress, committing)} />
    </View>
  );
}
