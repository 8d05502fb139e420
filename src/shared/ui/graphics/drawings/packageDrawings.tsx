import type { ComponentType } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { PackageShape } from '../../../theme/drawings';
import { type DrawingFills, HIGHLIGHT, INK, MARKING, WHITE } from './drawingStyles';

export const PACKAGE_DRAWINGS: Record<PackageShape, ComponentType<DrawingFills>> = {
  liquid: ({ primaryFill }) => (
    <>
      <Path
        d="M20 13h8v2q6 1.5 6 7v16a3 3 0 0 1-3 3H17a3 3 0 0 1-3-3V22q0-5.5 6-7z"
        fill={primaryFill}
      />
      <Rect x={18} y={7} width={12} height={6} rx={1.5} fill={WHITE} />
      <Rect x={14} y={24} width={20} height={11} fill={WHITE} />
      <Path d="M19 28h10M19 31.5h6" {...MARKING} />
    </>
  ),
  injection: ({ primaryFill }) => (
    <G transform="rotate(-45 24 24)">
      <Path d="M1 24h7" strokeOpacity={0.55} strokeWidth={1.2} strokeLinecap="round" />
      <Rect x={40} y={21} width={5} height={6} rx={1.5} fill={WHITE} />
      <Path d="M7 22l3-2.5h11v9H10L7 26z" fill={WHITE} />
      <Rect x={20} y={18.5} width={21} height={11} rx={2.5} fill={primaryFill} />
      <Rect x={32} y={21.5} width={6} height={5} rx={1} fill={WHITE} stroke="none" />
      <Path d="M12.5 22v2M16.5 22v2" {...MARKING} />
    </G>
  ),
  drops: ({ primaryFill }) => (
    <>
      <Path d="M22.7 7a1.3 1.3 0 0 1 2.6 0L27.5 16h-7z" fill={WHITE} />
      <Rect x={14.5} y={20} width={19} height={21} rx={5} fill={WHITE} />
      <Rect x={18} y={15} width={12} height={5.5} rx={1.5} fill={primaryFill} />
      <Path d="M24 25q4 5 4 7.5a4 4 0 0 1-8 0q0-2.5 4-7.5z" fill={primaryFill} />
    </>
  ),
  inhaler: ({ primaryFill }) => (
    <G transform="rotate(8 24 24)">
      <Rect x={21.5} y={6} width={11} height={10} rx={2.5} fill={WHITE} />
      <Rect x={9} y={29.5} width={9} height={9.5} rx={2.5} fill={WHITE} />
      <Path d="M20 13.5h14V34a6 6 0 0 1-6 6H16V28.5h2a2 2 0 0 0 2-2z" fill={primaryFill} />
      <Path d="M24 18v9" {...HIGHLIGHT} />
    </G>
  ),
  patch: ({ primaryFill }) => (
    <G transform="rotate(-12 24 24)">
      <Rect x={10} y={10} width={28} height={28} rx={7} fill={primaryFill} />
      <Rect
        x={16}
        y={16}
        width={16}
        height={16}
        rx={4}
        fill={WHITE}
        fillOpacity={0.6}
        strokeDasharray="2 2.5"
      />
    </G>
  ),
  cream: ({ primaryFill }) => (
    <G transform="rotate(35 24 24)">
      <Rect x={19.5} y={35} width={9} height={7} rx={1.5} fill={primaryFill} />
      <Path d="M15 7h18v3l-3.5 25h-11L15 10z" fill={WHITE} />
      <Path d="M16 17h16l-1.4 10H17.4z" fill={primaryFill} />
    </G>
  ),
  spray: ({ primaryFill }) => (
    <>
      <Rect x={16} y={23} width={16} height={19} rx={4} fill={primaryFill} />
      <Path
        d="M22 8a2 2 0 0 1 4 0l1 9h5a1.5 1.5 0 0 1 0 3h-3v3.5H19V20h-3a1.5 1.5 0 0 1 0-3h5z"
        fill={WHITE}
      />
      <Path d="M20 28v9" {...HIGHLIGHT} />
    </>
  ),
  box: ({ primaryFill }) => (
    <G transform="rotate(-8 24 24)">
      <Rect x={10} y={13} width={28} height={22} rx={4} fill={WHITE} />
      <Path
        d="M10 31h28a4 4 0 0 1-4 4H14a4 4 0 0 1-4-4z"
        fill={INK}
        fillOpacity={0.1}
        stroke="none"
      />
      <Path d="M22 16.5h4v4h4v4h-4v4h-4v-4h-4v-4h4z" fill={primaryFill} />
    </G>
  ),
};
