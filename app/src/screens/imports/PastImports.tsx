import {useNavigation} from '@react-navigation/native';
import type {PastImport} from '@stockslip/core/api/imports';
import type {ImportKind} from '@stockslip/core/imports/fields';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useListImportsQuery} from '../../services/importsApi';

/** Older ones are reached through Activity. */
const SHOWN = 5;

interface RowProps {
  past: PastImport;
  /** Given in a list, whose card the row then shares. */
  onPress?: () => void;
}

export function PastImportRow({past, onPress}: RowProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      bare={Boolean(onPress)}
      chevron={Boolean(onPress)}
      icon="document-text-outline"
      title={past.fileName ?? t(`imports.exports.${past.kind}`)}
      subtitle={`${past.staffName} · ${format.dateTime(past.createdAt)}`}
      badge={
        past.undone && <Badge tone="caution" label={t('imports.past.undone')} />
      }
      onPress={onPress}
    />
  );
}

export function PastImports({kind}: {kind: ImportKind}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data} = useListImportsQuery(
    {query: {kind, limit: SHOWN}},
    {refetchOnMountOrArgChange: true},
  );
  return (
    <SettingsGroup title={t('imports.past.list')}>
      {data?.items.map(past => (
        <PastImportRow
          key={past.id}
          past={past}
          onPress={() => navigation.navigate('PastImport', {id: past.id})}
        />
      ))}
    </SettingsGroup>
  );
}
