import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PALETTES } from '../../constants/colors';

const { primaryFill, onFill } = PALETTES.light;

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={primaryFill} />
      <Path
        d="M24 10 37 20.5V36a2 2 0 0 1-2 2H13a2 2 0 0 1-2-2V20.5z"
        fill={onFill}
        stroke={onFill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={24.5} r={3.8} fill={primaryFill} />
      <Path d="M22.4 26h3.2l1.2 7.5h-5.6z" fill={primaryFill} />
    </Svg>
  );
}
