import {qrPath} from '@stockslip/core/slips/qrPath';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from '../../theme/useColors';

interface Props {
  /** Capitals and digits make the smallest code. */
  value: string;
  label: string;
  size: number;
}

export function QrCode({value, label, size}: Props) {
  const {paper, onPaper} = useColors();
  const {path, side} = useMemo(() => qrPath(value), [value]);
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
