import type {Figure} from '@stockslip/core/reports/columns';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {TableLayout} from './layout';

interface Props {
  layout: TableLayout;
  subject: ReactNode;
  /** A line of its own, under the subject. */
  detail?: ReactNode;
  cell: (figure: Figure) => ReactNode;
}

/** The grid that the table's head and its rows share. */
export function Cells({layout, subject, detail, cell}: Props) {
  return (
    <>
      <View className="flex-row items-baseline">
        <View className="flex-1">{subject}</View>
        {layout.beside.map(({figure, width}) => (
          <View key={figure} style={{minWidth: width}}>
            {cell(figure)}
          </View>
        ))}
      </View>
      {detail}
      {layout.below.map(line => (
        <View key={line.join()} className="flex-row">
          {line.map((figure, place) => (
            <View key={place} className="flex-1">
              {figure && cell(figure)}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}
