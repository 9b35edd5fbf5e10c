import type {UndoState} from '@stockslip/core/api/imports';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {FigureCard} from '../../components/cards/FigureCard';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {Notice} from '../../components/feedback/Notice';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/screen/Screen';
import {Loaded} from '../../components/states/Loaded';
import {useAttempt} from '../../hooks/useAttempt';
import {useCount} from '../../hooks/useCount';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {
  useGetImportQuery,
  useUndoImportMutation,
} from '../../services/importsApi';
import {usePull} from '../../sync/useSync';
import {PastImportRow} from './PastImports';

function KeptRecords({past: {kept, keptRecords}}: {past: UndoState}) {
  const {t} = useTranslation();
  const count = useCount();
  const unlisted = kept - keptRecords.length;
  return (
    <>
      <SettingsGroup title={t('imports.past.kept', {n: count(kept).n})}>
        {keptRecords.map(({name, reason}, index) => (
          <ListRow
            key={index}
            bare
            title={name}
            subtitle={t(`imports.past.reasons.${reason}`)}
          />
        ))}
      </SettingsGroup>
      {unlisted > 0 && (
        <Text variant="caption" className="text-center">
          {t('imports.andMore', {n: count(unlisted).n})}
        </Text>
      )}
    </>
  );
}

export function PastImportScreen({
  route,
  navigation,
}: ScreenProps<'PastImport'>) {
  const {params} = route;
  const {t} = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const count = useCount();
  const pull = usePull();
  const {can} = usePermissions();
  const toast = useToast();
  const query = useGetImportQuery({params});
  const [undoImport, {isLoading}] = useUndoImportMutation();

  const effects = (['toRemove', 'toRestore'] as const).flatMap(effect => {
    const records = query.data?.[effect];
    return records && can('manageCompany')
      ? t(`imports.past.${effect}`, count(records))
      : [];
  });

  async function undo() {
    const agreed = await confirm({
      title: t('imports.past.question'),
      message: effects.join(' '),
      confirmLabel: t('imports.past.confirm'),
      destructive: true,
    });
    if (!agreed) return;
    await attempt(async () => {
      await undoImport({params}).unwrap();
      void pull();
      void query.refetch();
      toast({message: t('imports.past.done'), tone: 'good'});
    });
  }

  return (
    <Screen
      title={t('imports.past.title')}
      footer={
        effects.length > 0 && (
          <Button
            variant="danger"
            icon="arrow-undo-outline"
            label={t('imports.past.undo')}
            busy={isLoading || query.isFetching}
            onPress={undo}
          />
        )
      }
    >
      <Loaded query={query}>
        {past => (
          <>
            <PastImportRow past={past} />
            <View className="flex-row gap-3">
              {(['created', 'changed'] as const).map(group => (
                <FigureCard
                  key={group}
                  label={t(`imports.groups.${group}`)}
                  value={count(past[group]).n}
                />
              ))}
            </View>
            <ListRow
              chevron
              icon="time-outline"
              title={t('imports.past.history')}
              onPress={() =>
                navigation.navigate('History', {
                  id: past.id,
                  name: past.fileName ?? t(`imports.exports.${past.kind}`),
                })
              }
            />
            {effects.length > 0 && <Notice message={effects.join(' ')} />}
            <KeptRecords past={past} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
