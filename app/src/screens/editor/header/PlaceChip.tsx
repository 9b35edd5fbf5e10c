import type {Named} from '@stockslip/core/drafts/draft';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/choices/Chip';
import {PlaceSheet} from './PlaceSheet';
import {holdsGoods} from './usePlaces';

interface Props {
  place: 'warehouse' | 'account';
  chosen: Named | null;
  invalid: boolean;
}

export function PlaceChip({place, chosen, invalid}: Props) {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const label = t(`editor.fields.${place}`);
  const value = chosen?.name ?? t('common.choose');

  return (
    <>
      <Chip
        label={value}
        accessibleName={t('editor.labelled', {label, value})}
        icon={holdsGoods(place) ? 'business-outline' : 'wallet-outline'}
        invalid={invalid}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <PlaceSheet
          place={place}
          title={label}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
