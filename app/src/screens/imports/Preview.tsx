import type {ImportKind} from '@stockslip/core/imports/fields';
import {assignableKinds} from '@stockslip/core/records/partners';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipChoice} from '../../components/ChipChoice';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {usePermissions} from '../../hooks/usePermissions';
import {classes} from '../../theme/classes';
import {ColumnList} from './ColumnList';
import {Outcomes} from './Outcomes';
import {hasColumn, StockNotice} from './StockNotice';
import {useCount} from './useCount';
import type {Answer, Choices} from './useImport';
import {WarehouseList} from './WarehouseList';

interface Props {
  kind: ImportKind;
  answer: Answer;
  busy: boolean;
  onPick: () => void;
  onCorrect: (choices: Choices) => void;
}

const DECIMAL_SIGNS = [
  {value: '.', label: '1,234.50'},
  {value: ',', label: '1.234,50'},
] as const;

export function Preview({
  kind,
  answer: {file, choices, preview},
  busy,
  onPick,
  onCorrect,
}: Props) {
  const {t} = useTranslation();
  const count = useCount();
  const partnerKinds = assignableKinds(usePermissions().roles);
  const {columns, problems, ignoredSheets} = preview;
  const asksKind =
    preview.partnerKind &&
    partnerKinds.length > 1 &&
    !hasColumn(preview, 'kind');
  const asksSign =
    choices.decimalSign ?? problems.some(({code}) => code === 'unclear_number');

  return (
    <View
      aria-busy={busy}
      className={classes('gap-3', busy && 'pointer-events-none opacity-50')}
    >
      <ListRow
        icon="document-text-outline"
        title={file.name}
        subtitle={t('imports.rows', count(preview.accepted + preview.leftOut))}
        trailing={
          <Text weight="bold" tone="accent">
            {t('imports.change')}
          </Text>
        }
        onPress={onPick}
      />
      {preview.leftOut > 0 &&
        !hasColumn(preview, 'name', 'holder', 'personName') && (
          <Notice tone="caution" message={t('imports.noNames')} />
        )}
      {ignoredSheets.length > 0 && (
        <Notice
          message={t('imports.ignoredSheets', {
            names: ignoredSheets.join(', '),
          })}
        />
      )}
      <Outcomes preview={preview} />
      {kind === 'products' && <StockNotice preview={preview} />}
      {asksSign && (
        <Section title={t('imports.decimalSign')}>
          <ChipChoice
            label={t('imports.decimalSign')}
            options={DECIMAL_SIGNS}
            value={choices.decimalSign}
            onChange={decimalSign => onCorrect({decimalSign})}
          />
        </Section>
      )}
      {asksKind && (
        <Section title={t('imports.whoTheyAre')}>
          <ChipChoice
            label={t('imports.whoTheyAre')}
            options={partnerKinds.map(value => ({
              value,
              label: t(`imports.kinds.${value}`),
            }))}
            value={preview.partnerKind}
            onChange={partnerKind => onCorrect({partnerKind})}
          />
        </Section>
      )}
      <WarehouseList
        destinations={preview.warehouses}
        onChange={(place, id) =>
          onCorrect({warehouses: {...choices.warehouses, [place]: id}})
        }
      />
      <ColumnList
        kind={kind}
        columns={columns}
        headerRow={preview.headerRow}
        onChange={(index, field) =>
          onCorrect({mapping: {...choices.mapping, [index]: field}})
        }
      />
    </View>
  );
}
