import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {
  defaultAmong,
  type DefaultField,
} from '@stockslip/core/records/entryConfig';
import {useTranslation} from 'react-i18next';
import {selectEntryConfigOf} from '../../features/entryConfig/selectors';
import type {Deactivation} from '../../parts/records/useRecordActions';
import type {NamedRecord} from '../../parts/records/useRecordForm';
import {useAppSelector} from '../../store/hooks';

/** What deactivating a warehouse or an account would mean. `holding` says what one still holds. */
export function usePlaceDeactivation<Place extends NamedRecord>(
  places: Place[],
  field: DefaultField,
  holding: (place: Place) => Promise<string | false> | string | false,
): Deactivation<Place> {
  const {t} = useTranslation();
  const configOf = useAppSelector(selectEntryConfigOf);
  const others = ({id}: Place) =>
    places.filter(other => other.active && other.id !== id);

  function fateOfDefaults(place: Place) {
    const types = EDITOR_TYPES.filter(
      type => configOf(type)[field] === place.id,
    );
    if (types.length === 0) return false;
    const heir = defaultAmong(others(place), place.id);
    return heir
      ? t('records.deactivate.handsOver', {name: heir.name})
      : t('records.deactivate.leavesNoDefault', {
          types: types
            .map(type => t(`common.documentTiles.${type}`))
            .join(', '),
        });
  }

  return {
    obstacle: place =>
      others(place).length === 0 && t('errors.fields.last_active'),
    consequences: async place => [await holding(place), fateOfDefaults(place)],
  };
}
