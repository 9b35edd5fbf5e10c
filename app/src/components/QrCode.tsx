import qrcode from 'qrcode-generator';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from '../theme/useColors';

/** The blank border, in modules, that readers need. */
const QUIET_ZONE = 4;

const ALPHANUMERIC = /^[0-9A-Z $%*+./:-]*$/;

function draw(value: string) {
  const code = qrcode(0, 'M');
  code.addData(value, ALPHANUMERIC.test(value) ? 'Alphanumeric' : 'Byte');
  code.make();

  const count = code.getModuleCount();
  let path = '';
  for (let row = 0; row < count; row++) {
    for (let column = 0; column < count; column++) {
      if (code.isDark(row, column))
        path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return {path, side: count + 2 * QUIET_ZONE};
}

interface Props {
  /** ASCII text. Capitals and digits make the smallest code. */
  value: string;
  label: string;
  size: number;
}

export function QrCode({value, label, size}: Props) {
  const {paper, onPaper} = useColors();
  const {path, side} = useMemo(() => draw(value), [value]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-lg"
    >
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={paper} />
        <Path d={path} fill={onPaper} />
      </Svg>
    </View>
  );
}
