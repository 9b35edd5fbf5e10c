import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import type {Action} from '../../components/buttons/action';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {Chip} from '../../components/choices/Chip';
import {Columns} from '../../components/screen/Columns';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {useErrorText} from '../../hooks/useErrorText';
import {useLayout} from '../../hooks/useLayout';
import {DocumentRow} from '../../parts/documents/DocumentRow';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
import {DocumentTiles} from './DocumentTiles';
import {HomeFigures} from './HomeFigures';
import {Reminders} from './Reminders';

const LATEST = 6;

/** What can be started on the left, and what has just happened on the right. */
export function WideHome({shortcuts}: {shortcuts: Action[]}) {
  const {t} = useTranslation();
  const desk = useLayout() === 'desk';
  const overview = (
    <>
      <HomeFigures />
      <Reminders />
    </>
  );
  return (
    <>
      {!desk && overview}
      <Columns>
        <>
          {desk && overview}
          <DocumentTiles />
        </>
        <>
          {shortcuts.length > 0 && (
            <Section title={t('home.shortcuts')}>
              <View className="-my-1 flex-row flex-wrap gap-x-2">
                {[...shortcuts].reverse().map(({label, icon, onPress}) => (
                  <Chip
                    key={label}
                    label={label}
                    icon={icon}
                    onPress={onPress}
                  />
                ))}
              </View>
            </Section>
          )}
          <Section title={t('desk.latestDocuments')}>
            <LatestDocuments />
          </Section>
        </>
      </Columns>
    </>
  );
}

function LatestDocuments() {
  const {t} = useTranslation();
  const errorText = useErrorText();
  // Home stays mounted under every other screen, where it need not ask again after each sale.
  const {data, error} = useListDocumentsInfiniteQuery(
    {query: {limit: LATEST}},
    {skip: !useIsFocused()},
  );
  const latest = data?.pages[0]?.items;

  if (!latest && !error) return <ListSkeleton />;
  if (latest?.length)
    return latest.map(one => <DocumentRow key={one.id} document={one} />);
  return (
    <Card>
      <Text tone="muted" className="py-6 text-center">
        {latest ? t('documents.none') : errorText(error)}
      </Text>
    </Card>
  );
}
