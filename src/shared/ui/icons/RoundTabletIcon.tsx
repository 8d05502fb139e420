import type { LucideProps } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

/** A scored round tablet on lucide's 24-unit grid, usable wherever a lucide icon is. */
export function RoundTabletIcon({ size = 24, color, strokeWidth = 2 }: LucideProps): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Ellipse cx={12} cy={10} rx={9.5} ry={5.25} />
      <Path d="M2.5 10v4a9.5 5.25 0 0 0 19 0v-4M8.5 11.75l7-3.5" />
    </Svg>
  );
}
