import Svg, { Circle, Path, Polygon, Polyline } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import type { CurveLayout, Mark } from '@/lib/curve';

const RULER = 12;
const BAND_OPACITY = 0.12;

const linePoints = (run: Mark[]) => run.map(({ x, y }) => `${x},${y}`).join(' ');
const spreadPath = ({ x, spread }: Mark) => (spread ? `M${x} ${spread.top}V${spread.bottom}` : '');

function bandPoints(run: Mark[]): string {
  const edge = (side: 'top' | 'bottom') =>
    run.map((mark) => ({ ...mark, y: mark.spread?.[side] ?? mark.y }));
  return linePoints([...edge('top'), ...edge('bottom').reverse()]);
}

/** A tick for each measured day, longer for each week back from the last. */
function rulerPath({ marks, gaps, height }: CurveLayout): string {
  return marks
    .filter((mark) => !gaps.includes(mark))
    .map(({ x, day }) => `M${x} ${height + 2}v${(marks.length - 1 - day) % 7 === 0 ? 9 : 4}`)
    .join('');
}

interface CurvePlotProps {
  layout: CurveLayout;
  /** The day being read. */
  day: number;
  scrubbing: boolean;
}

export function CurvePlot({ layout, day, scrubbing }: CurvePlotProps) {
  const { ink, muted, faded, line, page } = usePalette();
  const { width, height, column, levels, lines, dots, bars, gaps, marks } = layout;
  const barWidth = Math.min(column / 2, 4);
  const read = marks[day];
  return (
    <Svg width={width} height={height + RULER}>
      <Path
        d={levels.map(({ y }) => `M0 ${y}H${width}`).join('')}
        stroke={line}
        strokeDasharray="2 4"
      />
      <Path d={rulerPath(layout)} stroke={faded} />
      {gaps.map((gap) => (
        <Circle key={gap.day} cx={gap.x} cy={height + 5} r={2.5} stroke={muted} fill="none" />
      ))}
      {lines.map((run, at) => (
        <Polygon key={at} points={bandPoints(run)} fill={ink} opacity={BAND_OPACITY} />
      ))}
      <Path
        d={dots.map(spreadPath).join('')}
        stroke={ink}
        strokeWidth={barWidth}
        opacity={BAND_OPACITY}
      />
      {bars.map((bar) => (
        <Path
          key={bar.day}
          testID="curve-bar"
          d={spreadPath(bar)}
          stroke={bar === read ? ink : faded}
          strokeWidth={barWidth}
        />
      ))}
      {lines.map((run, at) => (
        <Polyline
          key={at}
          testID="curve-line"
          points={linePoints(run)}
          fill="none"
          stroke={ink}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      ))}
      {dots.map((dot) => (
        <Circle key={dot.day} testID="curve-dot" cx={dot.x} cy={dot.y ?? 0} r={2.5} fill={ink} />
      ))}
      {read && scrubbing && <Path d={`M${read.x} 0V${height}`} stroke={muted} />}
      {read && read.y !== null && (
        <Circle cx={read.x} cy={read.y} r={4.5} fill={ink} stroke={page} strokeWidth={1.5} />
      )}
    </Svg>
  );
}
