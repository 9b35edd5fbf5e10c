import type {
  ImportPreview,
  ImportRemark,
  Outcome,
  PreviewRow,
} from '@stockslip/core/imports/preview';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/cards/Card';
import {PagedList} from '../../components/lists/PagedList';
import {Sheet} from '../../components/overlays/Sheet';
import {useCount} from '../../hooks/useCount';
import {RowChanges} from './RowChanges';

export type RowGroup = Outcome | 'leftOut' | 'notes' | 'identityChanges';

interface Props {
  preview: ImportPreview;
  group: RowGroup;
  onClose: () => void;
}

interface RowRemarks {
  row: number;
  remarks: ImportRemark[];
}

/** The remarks come in the order of their rows. */
function byRow(all: ImportRemark[]) {
  const rows: RowRemarks[] = [];
  for (const remark of all) {
    const last = rows[rows.length - 1];
    if (last?.row === remark.row) last.remarks.push(remark);
    else rows.push({row: remark.row, remarks: [remark]});
  }
  return rows;
}

function rowsOf(
  preview: ImportPreview,
  group: RowGroup,
): (PreviewRow | RowRemarks)[] {
  if (group === 'leftOut') return byRow(preview.problems);
  if (group === 'notes') return byRow(preview.notes);
  if (group === 'identityChanges') return preview.identityChanges;
  return preview.rows.filter(({outcome}) => outcome === group);
}

export function RowsSheet({preview, group, onClose}: Props) {
  const {t} = useTranslation();
  const count = useCount();
  const rows = useMemo(() => rowsOf(preview, group), [preview, group]);
  const all = preview[group];
  const unlisted = typeof all === 'number' ? all - rows.length : 0;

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
          // A keyboard scrolls the list by stopping at its rows.
          <View tabIndex={0}>
            <Card className="gap-1">
              <Text
                variant="label"
                tone={group === 'leftOut' ? 'bad' : 'muted'}
              >
                {t('imports.row', {row: item.row})}
              </Text>
              {'outcome' in item ? (
                <RowChanges row={item} />
              ) : (
                item.remarks.map((remark, index) => (
                  <Text key={index}>
                    {t(`imports.remarks.${remark.code}`, {
                      replace: remark,
                      defaultValue: remark.message,
                    })}
                  </Text>
                ))
              )}
            </Card>
          </View>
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
