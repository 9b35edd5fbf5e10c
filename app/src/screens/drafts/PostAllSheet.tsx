import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {Sheet} from '../../components/overlays/Sheet';
import {isAccepted} from '../../features/drafts/postOutcome';
import {useFormat} from '../../hooks/useFormat';
import {useStableHandler} from '../../hooks/useStableHandler';
import {useAppNavigation} from '../../navigation/types';
import {useWaitingClosing} from '../../parts/cash/useWaitingClosing';
import {useOutcomeText} from '../../parts/drafts/useOutcomeText';
import {joinNotes} from '../../parts/records/joinNotes';
import {useDraftTitles} from './useDraftTitles';
import type {PostResult} from './usePostAll';

interface Props {
  results: PostResult[];
  onClose: () => void;
}

export function PostAllSheet({results, onClose}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const closings = useWaitingClosing();
  const posted = results.filter(({outcome}) => isAccepted(outcome));

  const open = useStableHandler(({queued, outcome}: PostResult) => {
    const {id, closing} = queued;
    onClose();
    if (outcome?.kind === 'posted') navigation.navigate('DocumentDetail', {id});
    else if (closing) closings.open(closing);
    else if (outcome?.kind === 'ordered')
      navigation.navigate('OrderDetail', {id: outcome.order.id});
    else navigation.navigate('Editor', {draftId: id});
  });

  return (
    <Sheet
      visible
      title={t('drafts.postedSome', {
        posted: posted.length,
        all: results.length,
      })}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          busy={results.some(({outcome}) => !outcome)}
          onPress={onClose}
        />
      }
    >
      {results.map(result => (
        <Result key={result.queued.id} result={result} onOpen={open} />
      ))}
    </Sheet>
  );
}

const ICONS = {
  good: 'checkmark-circle-outline',
  bad: 'alert-circle-outline',
  caution: 'cloud-offline-outline',
  muted: 'time-outline',
} as const;

interface ResultProps {
  result: PostResult;
  onOpen(result: PostResult): void;
}

/** A day's round may have hundreds, of which each answer changes one. */
const Result = memo(function Result({result, onOpen}: ResultProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const outcomeText = useOutcomeText();
  const titleOf = useDraftTitles();
  const {describe} = useWaitingClosing();
  const closingTitle = ({
    title,
    name,
    counted,
  }: ReturnType<typeof describe>) => ({
    title: joinNotes(title, name),
    total: counted && format.amount(counted),
  });
  const {queued, outcome} = result;
  const {title, total} = queued.draft
    ? titleOf(queued.draft)
    : closingTitle(describe(queued.closing));
  const report = outcome && outcomeText(queued.draft, outcome);
  const onPress = outcome && (() => onOpen(result));
  const tone = report?.tone ?? 'muted';

  return (
    <Card onPress={onPress} className="flex-row items-center gap-2.5">
      <IconTile icon={ICONS[tone]} tone={tone} />
      <View className="flex-1">
        <View className="flex-row justify-between gap-3">
          <Text variant="strong" numberOfLines={2} className="shrink">
            {title}
          </Text>
          <Text variant="strong">{total}</Text>
        </View>
        <Text variant="caption" tone={tone}>
          {report?.message ?? t('drafts.status.waiting')}
        </Text>
      </View>
    </Card>
  );
});
