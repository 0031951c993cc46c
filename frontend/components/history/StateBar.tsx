import type { ReactElement } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { FinishedState } from '../../domain/records/historyRow';
import { useAppTheme } from '../../hooks/useAppTheme';

const OUTLINE_WIDTH = 1.5;
const MAX_CORNER_RADIUS = 4;

interface PatternProps {
  id: string;
}

/** Defines the stripes of skipped bars. Each `Svg` that holds a `StateBar` needs one. */
export function StripePattern({ id }: PatternProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Defs>
      <Pattern id={id} patternUnits="userSpaceOnUse" width={4} height={4}>
        <Path d="M-1 1l2-2M0 4l4-4M3 5l2-2" stroke={colors.onSurfaceVariant} strokeWidth={1.5} />
      </Pattern>
    </Defs>
  );
}

interface Props {
  state: FinishedState;
  patternId: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The states differ by fill as well as by colour: done is solid, skipped is striped and missed is hollow. */
export function StateBar({ state, patternId, x, y, width, height }: Props): ReactElement {
  const { colors } = useAppTheme();
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2, height / 2);
  if (state !== 'missed') {
    const fill = state === 'done' ? colors.primary : `url(#${patternId})`;
    return <Rect x={x} y={y} width={width} height={height} rx={radius} fill={fill} />;
  }
  // A stroke is centred on the edge, so the rectangle is inset by half of it.
  const strokeWidth = Math.min(OUTLINE_WIDTH, width / 3);
  return (
    <Rect
      x={x + strokeWidth / 2}
      y={y + strokeWidth / 2}
      width={width - strokeWidth}
      height={height - strokeWidth}
      rx={radius - strokeWidth / 2}
      fill="none"
      stroke={colors.error}
      strokeWidth={strokeWidth}
    />
  );
}
