import type {
  ImportPreview,
  ImportRemark,
  Outcome,
  PreviewRow,
} from '@stockslip/core/api/imports';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {PagedList} from '../../components/PagedList';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {RowChanges} from './RowChanges';
import {useCount} from './useCount';

export type RowGroup = Outcome | 'leftOut' | 'notes';

interface Props {
  preview: ImportPreview;
  group: RowGroup;
  onClose: () => void;
}

function rowsOf(
  preview: ImportPreview,
  group: RowGroup,
): (PreviewRow | ImportRemark)[] {
  if (group === 'leftOut') return preview.problems;
  if (group === 'notes') return preview.notes;
  return preview.rows.filter(({outcome}) => outcome === group);
}

export function RowsSheet({preview, group, onClose}: Props) {
  const {t} = useTranslation();
  const count = useCount();
  const rows = rowsOf(preview, group);
  const unlisted = group === 'notes' ? 0 : preview[group] - rows.length;

  return (
    <Sheet
      visible
      scroll={false}
      title={t(`imports.groups.${group}`)}
      onClose={onClose}
    >
      <PagedList
        items={rows}
        keyOf={(_, index) => String(index)}
        empty={null}
        renderItem={item => (
          <Card className="gap-1">
            <Text variant="label" tone={group === 'leftOut' ? 'bad' : 'muted'}>
              {t('imports.row', {row: item.row})}
            </Text>
            {'outcome' in item ? (
              <RowChanges row={item} />
            ) : (
              <Text>
                {t(`imports.remarks.${item.code}`, {
                  replace: item,
                  defaultValue: item.message,
                })}
              </Text>
            )}
          </Card>
        )}
        footer={
          unlisted > 0 && (
            <Text variant="caption" className="py-3 text-center">
              {t('imports.andMore', {n: count(unlisted).n})}
            </Text>
          )
        }
      />
    </Sheet>
  );
}
