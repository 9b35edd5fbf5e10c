import type {ImportPreview} from '@stockslip/core/imports/preview';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Option} from '../../components/buttons/action';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {ChoiceSheet} from '../../components/choices/ChoiceSheet';
import {usePermissions} from '../../hooks/usePermissions';
import {useWarehouses} from '../../sync/useLists';
import {MappingRow} from './MappingRow';

type Destination = ImportPreview['warehouses'][number];

interface Props {
  destinations: Destination[];
  /** A null id asks for a new warehouse. */
  onChange: (place: string, id: string | null) => void;
}

/** Which warehouse takes the stock of each place in the file. */
export function WarehouseList({destinations, onChange}: Props) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const warehouses = useWarehouses().filter(({active}) => active);
  const [open, setOpen] = useState<Destination>();

  const titleOf = ({place}: Destination) => place || t('imports.fields.stock');

  const optionsFor = ({place}: Destination): Option<string | null>[] => [
    ...warehouses.map(({id, name}) => ({value: id, label: name})),
    ...(place &&
    can('manageCompany') &&
    !warehouses.some(({name}) => name === place)
      ? [{value: null, label: place, note: t('imports.newWarehouse')}]
      : []),
  ];

  return (
    <>
      <SettingsGroup title={t('imports.warehouses')}>
        {destinations.map(destination => (
          <MappingRow
            key={destination.place}
            from={titleOf(destination)}
            to={destination.id ? destination.name : t('imports.newWarehouse')}
            onPress={() => setOpen(destination)}
          />
        ))}
      </SettingsGroup>
      {open && (
        <ChoiceSheet
          visible
          title={titleOf(open)}
          options={optionsFor(open)}
          value={open.id}
          onChange={id => onChange(open.place, id)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
