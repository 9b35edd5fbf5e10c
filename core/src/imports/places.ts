import {parseOrRefuse} from '../checks/refusal';
import {codeKey, noSuchRecord} from '../records/rules';
import {newWarehouse, type Warehouse} from '../records/schemas';
import {starters} from '../records/starters';
import {can} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import type {ReadRow} from './importer';
import {LIMITS} from './limits';
import type {ImportOptions} from './options';
import {unreadable} from './wording';

/** Where the stock of a place that the file names goes. */
export interface Destination {
  place: string;
  warehouse: Warehouse;
  isNew: boolean;
}

interface WarehouseChoices extends Pick<
  ImportOptions,
  'language' | 'warehouses'
> {
  roles: Roles;
  /** The company's warehouses, the usual one first. */
  stored: Warehouse[];
  newId(): string;
}

function placesIn(entries: ReadRow<unknown>[]) {
  const spellings = new Set(
    entries.flatMap(({openings}) => openings.flatMap(({place}) => place ?? [])),
  );
  const places = new Map([...spellings].map(place => [codeKey(place), place]));
  if (places.size > LIMITS.places)
    throw unreadable('too_many_places', {most: LIMITS.places});
  return [...places.values()];
}

/** Each place's destination, by its `codeKey`. One that needs a warehouse that the caller may not create has none. */
export function findDestinations(
  entries: ReadRow<unknown>[],
  {roles, stored, warehouses = {}, language, newId}: WarehouseChoices,
) {
  const places = placesIn(entries);
  const active = stored.filter(warehouse => warehouse.active);
  const chosen = new Map(Object.entries(warehouses));

  function existing(place: string) {
    if (chosen.get(place) === null) return undefined;
    if (chosen.has(place)) {
      const warehouse = stored.find(({id}) => id === chosen.get(place));
      if (!warehouse) throw noSuchRecord();
      return warehouse;
    }
    const namesake = stored.find(({name}) => codeKey(name) === codeKey(place));
    // A business with one shop has one warehouse, whatever its last program called it.
    const isTheShop =
      places.filter(Boolean).length === 1 && active.length === 1;
    return namesake ?? (!place || isTheShop ? active[0] : undefined);
  }

  const destinations = new Map<string, Destination>();
  for (const place of places) {
    const warehouse = existing(place);
    if (!warehouse && !can(roles, 'manageCompany')) continue;
    destinations.set(codeKey(place), {
      place,
      isNew: !warehouse,
      warehouse: warehouse ?? {
        id: newId(),
        active: true,
        ...parseOrRefuse(newWarehouse, {
          name: place || starters[language].warehouse,
        }),
      },
    });
  }
  return destinations;
}
