import type { ComponentType, ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { PillShape } from '../../../theme/drawings';
import { type DrawingFills, HIGHLIGHT, INK, MARKING, WHITE } from './drawingStyles';

interface TabletProps {
  fill: string;
  rotationDegrees: number;
  scoreLinePath: string;
  /** The tablet's outline, without a fill. */
  children: ReactNode;
}

/** The outline is drawn twice: lower and shaded for the rim, then higher for the face. */
function Tablet({ fill, rotationDegrees, scoreLinePath, children }: TabletProps): ReactNode {
  const rotation = `rotate(${rotationDegrees} 24 24)`;
  return (
    <G fill={fill}>
      <G transform={`translate(0 1.6) ${rotation}`}>
        {children}
        <G fill={INK} fillOpacity={0.16} stroke="none">
          {children}
        </G>
      </G>
      <G transform={`translate(0 -1.4) ${rotation}`}>
        {children}
        <Path d={scoreLinePath} {...MARKING} />
      </G>
    </G>
  );
}

export const PILL_DRAWINGS: Record<PillShape, ComponentType<DrawingFills>> = {
  round: ({ primaryFill }) => (
    <Tablet fill={primaryFill} rotationDegrees={-35} scoreLinePath="M24 15v18">
      <Circle cx={24} cy={24} r={13.5} />
    </Tablet>
  ),
  oval: ({ primaryFill }) => (
    <Tablet fill={primaryFill} rotationDegrees={-35} scoreLinePath="M24 17v14">
      <Ellipse cx={24} cy={24} rx={17} ry={11} />
    </Tablet>
  ),
  oblong: ({ primaryFill }) => (
    <Tablet fill={primaryFill} rotationDegrees={-35} scoreLinePath="M24 19v10">
      <Rect x={6} y={16} width={36} height={16} rx={8} />
    </Tablet>
  ),
  diamond: ({ primaryFill }) => (
    <Tablet fill={primaryFill} rotationDegrees={45} scoreLinePath="M19 29l10-10">
      <Rect x={12} y={12} width={24} height={24} rx={7} />
    </Tablet>
  ),
  capsule: ({ primaryFill, secondaryFill }) => (
    <G transform="rotate(-40 24 24)">
      <Path d="M23 16.5h12a7.5 7.5 0 0 1 0 15H23z" fill={secondaryFill} />
      <Path d="M25 16H13a8 8 0 0 0 0 16h12z" fill={primaryFill} />
      <Path
        d="M6.1 28H41.3A7.5 7.5 0 0 1 35 31.5H25V32H13A8 8 0 0 1 6.1 28z"
        fill={INK}
        fillOpacity={0.1}
        stroke="none"
      />
      <Path d="M12 20h9M29 20.2h6" {...HIGHLIGHT} />
    </G>
  ),
  softgel: ({ primaryFill }) => (
    <G transform="rotate(-35 24 24)">
      <Ellipse cx={24} cy={24} rx={16.5} ry={10.5} fill={primaryFill} />
      <Ellipse cx={25} cy={27} rx={11} ry={5} fill={WHITE} fillOpacity={0.3} stroke="none" />
      <Path d="M14 21q4-4 11-3.8" {...HIGHLIGHT} />
    </G>
  ),
};
