import type {UsualUnitField as UnitField} from '@stockslip/core/records/usualUnits';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Select} from '../../components/choices/Select';
import {useField} from '../../components/form/fields';
import type {ProductControl} from '../../parts/products/productForm';

interface Props {
  control: ProductControl;
  name: UnitField;
  /** The form's packs, with the names that they opened with. */
  cards: {id: string; unit: string}[];
}

/** Chooses a pack by its card, so that the choice follows as the pack is renamed or removed. */
export function UsualUnitField({control, name, cards}: Props) {
  const {t} = useTranslation();
  const {value, error, onChange} = useField({control, name});
  const [ownUnit, packs] = useWatch({control, name: ['unit', 'packs']});
  const [cardId, setCardId] = useState(
    () => cards.find(({unit}) => unit === value)?.id ?? null,
  );
  const named = cards.flatMap(({id}, index) => {
    const label = packs?.[index]?.unit.trim();
    return label ? {value: id, label} : [];
  });
  const chosen = named.find(option => option.value === cardId);
  const unit = chosen?.label ?? null;

  useEffect(() => {
    if (unit !== value) onChange(unit);
  }, [unit, value, onChange]);

  if (named.length === 0) return null;
  return (
    <Select<string | null>
      label={t(`groups.${name}`)}
      options={[{value: null, label: ownUnit}, ...named]}
      value={chosen?.value ?? null}
      error={error}
      onChange={setCardId}
    />
  );
}
