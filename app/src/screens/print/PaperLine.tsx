import {barsPath} from '@stockslip/core/productLabels/bars';
import {
  BAR_DOTS,
  COLUMNS,
  DOTS_PER_COLUMN,
  type BarsLine,
  type PageLine,
} from '@stockslip/core/slips/paper';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {QrCode} from '../../components/basics/QrCode';
import {useColors} from '../../theme/useColors';
import {PaperText} from './PaperText';

function Bars({line, cell}: {line: BarsLine; cell: number}) {
  const {t} = useTranslation();
  const {onPaper} = useColors();
  const {data, modules, moduleDots} = line;
  const dot = cell / DOTS_PER_COLUMN;
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('products.barcode')} ${data}`}
      className="self-center"
    >
      <Svg
        width={modules.length * moduleDots * dot}
        height={BAR_DOTS * dot}
        viewBox={`0 0 ${modules.length} 1`}
        preserveAspectRatio="none"
      >
        <Path d={barsPath(modules)} fill={onPaper} />
      </Svg>
    </View>
  );
}

interface Props {
  line: PageLine;
  columns: number;
  /** How wide one column is drawn. */
  cell: number;
  /** What a QR code on this paper is. */
  qrLabel: string;
}

export function PaperLine({line, columns, cell, qrLabel}: Props) {
  if (line.kind === 'text') return <PaperText line={line} cell={cell} />;
  return (
    <View style={{width: columns * cell}}>
      {line.kind === 'bars' ? (
        <Bars line={line} cell={cell} />
      ) : (
        <QrCode value={line.data} label={qrLabel} size={COLUMNS[58] * cell} />
      )}
    </View>
  );
}
