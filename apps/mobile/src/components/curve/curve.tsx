import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useScrub } from '@/hooks/use-scrub';
import { isMeasured, layOutCurve, type CurvePoint } from '@/lib/curve';
import { describeCurve, describeDay } from '@/lib/curve-words';
import { CurveLegend } from './curve-legend';
import { CurvePlot } from './curve-plot';
import { DayAxis, ValueAxis } from './curve-axes';

// Touches are measured from the view that they land on, so none may land on a mark.
const styles = StyleSheet.create({ surface: { pointerEvents: 'box-only' } });

interface CurveProps {
  /** One for each day, oldest first. */
  points: readonly CurvePoint[];
  /** Spoken before the curve's description, such as "Price over 30 days". */
  label: string;
  height?: number;
}

/** Daily figures with honest gaps. A finger, the mouse or the arrow keys read off any day. */
export function Curve({ points, label, height = 160 }: CurveProps) {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const latest = points.map(isMeasured).lastIndexOf(true);
  const { day, scrubbing, handlers } = useScrub(points.length, width, latest);
  const layout = layOutCurve(points, width, height);
  const point = points[day];
  if (!layout || !point) return <CurveNotice text="Nothing was measured on these days." />;

  const { figure, note } = describeDay(point, format);
  const date = format.utcDay(point.date);
  return (
    <View className="gap-2">
      <View testID="curve-reading">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {note ? `${date} · ${note}` : date}
        </Text>
        <Text variant="heading" mono bold>
          {figure}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <View className="flex-1 gap-1">
          <View
            accessible
            // iOS does not know role="slider", and VoiceOver could not step through the days.
            accessibilityRole="adjustable"
            tabIndex={0}
            aria-label={`${label}. ${describeCurve(points, format)}`}
            aria-valuemin={1}
            aria-valuemax={points.length}
            aria-valuenow={day + 1}
            aria-valuetext={`${date}: ${figure}${note ? `, ${note}` : ''}`}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.surface}
            className="web:cursor-crosshair web:touch-pan-y web:outline-offset-2 web:outline-ink web:select-none web:focus-visible:outline-2"
            {...handlers}
          >
            <CurvePlot layout={layout} day={day} scrubbing={scrubbing} />
          </View>
          <DayAxis points={points} />
        </View>
        <ValueAxis layout={layout} />
      </View>
      <CurveLegend layout={layout} />
    </View>
  );
}

/** Stands where a curve would be. */
export function CurveNotice({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View className="min-h-24 items-center justify-center gap-3 rounded-control border border-dashed border-line p-4">
      <Text variant="small" tone="muted" className="text-center">
        {text}
      </Text>
      {children}
    </View>
  );
}
