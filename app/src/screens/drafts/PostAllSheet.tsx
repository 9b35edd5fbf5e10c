import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {Sheet} from '../../components/overlays/Sheet';
import {useAppNavigation} from '../../navigation/types';
import {useOutcomeText} from '../../parts/drafts/useOutcomeText';
import {useDraftTitle} from './useDraftTitle';
import type {PostResult} from './usePostAll';

interface Props {
  results: PostResult[];
  onClose: () => void;
}

export function PostAllSheet({results, onClose}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const posted = results.filter(({outcome}) => outcome?.kind === 'posted');

  function open({draft, outcome}: PostResult) {
    onClose();
    if (outcome?.kind === 'posted')
      navigation.navigate('DocumentDetail', {id: draft.id});
    else navigation.navigate('Editor', {draftId: draft.id});
  }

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
        <Result
          key={result.draft.id}
          {...result}
          onPress={result.outcome && (() => open(result))}
        />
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

function Result({draft, outcome, onPress}: PostResult & {onPress?(): void}) {
  const {t} = useTranslation();
  const outcomeText = useOutcomeText();
  const {title, total} = useDraftTitle(draft);
  const report = outcome && outcomeText(draft, outcome);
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
}
