import {
  FIELDS,
  maySet,
  type ImportField,
  type ImportKind,
} from '@stockslip/core/imports/fields';
import type {ImportColumn} from '@stockslip/core/imports/preview';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {ChoiceSheet} from '../../components/choices/ChoiceSheet';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';
import {MappingRow} from './MappingRow';
import {useColumnWords} from './useColumnWords';

interface Props {
  kind: ImportKind;
  columns: ImportColumn[];
  headerRow: number;
  onChange: (index: number, field: ImportField | null) => void;
}

/** How each of the file's columns was understood. A tap corrects one. */
export function ColumnList({kind, columns, headerRow, onChange}: Props) {
  const {t} = useTranslation();
  const {roles} = usePermissions();
  const tax = useTax();
  const [open, setOpen] = useState<ImportColumn>();
  const {titleOf} = useColumnWords();

  const labelOf = (field: ImportField | null) =>
    field ? t(`imports.fields.${field}`) : t('imports.ignore');
  const offered = [
    null,
    ...FIELDS[kind].filter(
      field => maySet(roles, kind, field) && (tax.on || field !== 'taxRateId'),
    ),
  ];

  const row = (column: ImportColumn) => (
    <MappingRow
      key={column.index}
      from={titleOf(column)}
      fromNote={column.example}
      to={labelOf(column.field)}
      toNote={column.forbidden ? t('imports.notYourRole') : null}
      muted={!column.field}
      onPress={() => setOpen(column)}
    />
  );

  return (
    <>
      <SettingsGroup title={t('imports.columns', {row: headerRow})}>
        {columns.filter(({field}) => field).map(row)}
      </SettingsGroup>
      <SettingsGroup title={t('imports.ignoredColumns')}>
        {columns
          .filter(({field, heading, example}) => !field && (heading || example))
          .map(row)}
      </SettingsGroup>
      {open && (
        <ChoiceSheet
          visible
          title={titleOf(open)}
          options={offered.map(value => ({value, label: labelOf(value)}))}
          value={open.field}
          onChange={field => onChange(open.index, field)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
