import type {ImportKind} from '@stockslip/core/imports/fields';
import type {ImportPreview} from '@stockslip/core/imports/preview';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {useCount} from '../../hooks/useCount';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {Outcomes} from './Outcomes';
import {StockNotice} from './StockNotice';

interface Props {
  kind: ImportKind;
  result: ImportPreview;
  onSheet: (sheet: string) => void;
}

export function Imported({kind, result, onSheet}: Props) {
  const {t} = useTranslation();
  const count = useCount();
  const navigation = useAppNavigation();
  const {can} = usePermissions();
  const {importId: id} = result;
  return (
    <>
      <View role="alert" className="items-center gap-3 py-4">
        <IconTile icon="checkmark" tone="good" size="lg" />
        <Text variant="title" className="text-center">
          {t(`imports.${kind}.done`, count(result.totals.records))}
        </Text>
      </View>
      <Outcomes preview={result} />
      {kind === 'products' && <StockNotice preview={result} />}
      {result.likelySheets
        .filter(sheet => sheet !== result.sheet)
        .map(sheet => (
          <Button
            key={sheet}
            variant="secondary"
            label={t('imports.nextSheet', {sheet})}
            onPress={() => onSheet(sheet)}
          />
        ))}
      {id && can('manageCompany') && (
        <Button
          variant="ghost"
          icon="arrow-undo-outline"
          label={t('imports.past.offer')}
          onPress={() => navigation.replace('PastImport', {id})}
        />
      )}
    </>
  );
}
