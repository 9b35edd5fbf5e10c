import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {ProgressBar} from '../../components/basics/ProgressBar';
import {Text} from '../../components/basics/Text';
import {IconButton} from '../../components/buttons/IconButton';
import {Tap} from '../../components/buttons/Tap';
import {Card} from '../../components/cards/Card';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {firstStepsPassed} from '../../features/preferences/preferencesSlice';
import {useAppNavigation} from '../../navigation/types';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
import {useAppDispatch} from '../../store/hooks';
import {useRecordCounts} from '../../sync/useRecords';

/** Undefined until the server has answered. */
function useHasSold() {
  const {data} = useListDocumentsInfiniteQuery({
    query: {type: 'sale', limit: 1},
  });
  return data?.pages.some(page => page.items.length > 0);
}

/** Leads a new company to its first sale, and then goes for good. */
export function FirstSteps({companyId}: {companyId: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useAppNavigation();
  const {start} = useStartDocument();
  const counts = useRecordCounts().data;
  const sold = useHasSold();

  useEffect(() => {
    if (sold) dispatch(firstStepsPassed(companyId));
  }, [sold, companyId, dispatch]);

  if (!counts || sold !== false) return null;

  const steps = [
    {
      name: 'products',
      done: counts.products > 0,
      onPress: () => navigate('Products'),
    },
    {
      name: 'partners',
      done: counts.partners > 0,
      onPress: () => navigate('Partners'),
    },
    {
      name: 'purchase',
      done: counts.stocked > 0,
      onPress: () => start({type: 'purchase'}),
    },
    {name: 'sale', done: sold, onPress: () => start({type: 'sale'})},
  ] as const;
  const taken = steps.filter(step => step.done).length;
  const progress = t('home.steps.progress', {taken, all: steps.length});

  return (
    <Card label={t('home.steps.title')} flush className="px-3.5 pb-1.5">
      <View className="-mr-2.5 mt-1 flex-row items-center gap-2">
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          className="flex-1"
        >
          {t('home.steps.title')}
        </Text>
        <Text variant="caption">{progress}</Text>
        <IconButton
          label={t('home.steps.hide')}
          icon="close"
          size={20}
          tone="muted"
          onPress={() => dispatch(firstStepsPassed(companyId))}
        />
      </View>
      <ProgressBar label={progress} value={taken / steps.length} tone="good" />
      <View className="mt-1.5">
        {steps.map(({name, done, onPress}) => (
          <Tap
            key={name}
            accessibilityHint={done ? t('common.done') : undefined}
            onPress={onPress}
            className="flex-row items-center gap-2.5"
          >
            <Icon
              name={done ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              tone={done ? 'good' : 'muted'}
            />
            <Text tone={done ? 'muted' : 'ink'} className="flex-1">
              {t(`home.steps.${name}`)}
            </Text>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Tap>
        ))}
      </View>
    </Card>
  );
}
