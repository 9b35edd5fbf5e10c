import type {ImportPreview, Outcome} from '@stockslip/core/imports/preview';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FigureCard} from '../../components/cards/FigureCard';
import {Notice} from '../../components/feedback/Notice';
import {useCount} from '../../hooks/useCount';
import {RowsSheet, type RowGroup} from './RowsSheet';
import {Totals} from './Totals';

/** How many rows are new, changed, unchanged and left out. Each count opens its rows. */
export function Outcomes({preview}: {preview: ImportPreview}) {
  const {t} = useTranslation();
  const count = useCount();
  const [shown, setShown] = useState<RowGroup>();

  function card(group: Outcome | 'leftOut') {
    const some = preview[group] > 0;
    const isLeftOut = group === 'leftOut';
    return (
      <FigureCard
        label={t(`imports.groups.${group}`)}
        value={count(preview[group]).n}
        note={
          some ? t(isLeftOut ? 'imports.seeWhy' : 'imports.seeRows') : undefined
        }
        noteTone={isLeftOut ? 'bad' : 'accent'}
        onPress={some ? () => setShown(group) : undefined}
      />
    );
  }

  return (
    <>
      <View className="flex-row gap-3">
        {card('created')}
        {card('changed')}
      </View>
      <View className="flex-row gap-3">
        {card('unchanged')}
        {card('leftOut')}
      </View>
      {(['identityChanges', 'notes'] as const).map(
        group =>
          preview[group].length > 0 && (
            <Notice
              key={group}
              tone="caution"
              message={t(`imports.${group}`, count(preview[group].length))}
              action={{
                label: t('imports.seeRows'),
                onPress: () => setShown(group),
              }}
            />
          ),
      )}
      <Totals totals={preview.totals} />
      {shown && (
        <RowsSheet
          preview={preview}
          group={shown}
          onClose={() => setShown(undefined)}
        />
      )}
    </>
  );
}
