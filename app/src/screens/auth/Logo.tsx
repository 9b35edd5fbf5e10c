import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../theme/useColors';

/** The app's icon: a carton on a slip. */
export function Logo({height}: {height: number}) {
  const {paper, primary} = useColors();
  const line = {
    stroke: primary,
    strokeWidth: 2.4,
    strokeLinecap: 'round',
  } as const;
  return (
    <Svg
      aria-hidden
      width={height * 0.72}
      height={height}
      viewBox="36 29 36 50"
    >
      <Path
        fill={paper}
        d="M40 29H68a4 4 0 0 1 4 4V79l-4.5-3-4.5 3-4.5-3-4.5 3-4.5-3-4.5 3-4.5-3-4.5 3V33a4 4 0 0 1 4-4Z"
      />
      <Path
        fill={primary}
        opacity={0.45}
        d="M54 35l9.5 5.3L54 45.6l-9.5-5.3Z"
      />
      <Path fill={primary} opacity={0.75} d="M44 41.3l9.4 5.3V57.4L44 52.1Z" />
      <Path fill={primary} d="M64 41.3l-9.4 5.3V57.4L64 52.1Z" />
      <Path {...line} opacity={0.45} d="M43 63.5H56M61 63.5H65" />
      <Path {...line} d="M43 69.5H51M58 69.5H65" />
    </Svg>
  );
}
