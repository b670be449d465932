import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTabClearance } from '@/components/shell/clearance';
import { useRuntime } from '@/hooks/use-runtime';
import { useWide } from '@/hooks/use-wide';
import { AdBanner } from './ad-banner';

/** Grown past this share of the screen by large text, the verdict scrolls with the rest. */
const VERDICT_SHARE = 0.45;
const FOOT = 16;

/** The verdict's column on a wide screen, with its gutters. */
const VERDICT_WIDTH = 432;

interface TradeLayoutProps extends Record<'verdict' | 'lists' | 'sides' | 'footer', ReactNode> {
  /** The view that scrolls the sides. */
  ref: Ref<ScrollView>;
}

/** The verdict hangs from the top and the ad stands at the foot, so only the sides give way. */
export function TradeLayout({ verdict, lists, sides, footer, ref }: TradeLayoutProps) {
  const { adSlot } = useRuntime();
  const { height } = useWindowDimensions();
  const wide = useWide();
  const clearance = useTabClearance();
  const foot = { paddingBottom: FOOT + (adSlot ? 0 : clearance) };
  const [verdictHeight, setVerdictHeight] = useState(0);
  const pinned = verdictHeight <= height * VERDICT_SHARE;
  const measured = (
    <View onLayout={({ nativeEvent }) => setVerdictHeight(nativeEvent.layout.height)}>
      {verdict}
    </View>
  );

  return (
    <>
      {wide ? (
        <View className="flex-1 flex-row gap-4">
          <ScrollView style={{ flexGrow: 0, width: VERDICT_WIDTH }} contentContainerStyle={foot}>
            <View className="gap-3 px-4">
              {verdict}
              {lists}
              {footer}
            </View>
          </ScrollView>
          <ScrollView ref={ref} className="flex-1" contentContainerStyle={foot}>
            <View className="px-4">{sides}</View>
          </ScrollView>
        </View>
      ) : (
        <>
          {pinned && <View className="px-4">{measured}</View>}
          <ScrollView ref={ref} className="flex-1" contentContainerStyle={foot}>
            <View className="gap-2 px-4 pt-3">
              {!pinned && measured}
              {lists}
              {sides}
              {footer}
            </View>
          </ScrollView>
        </>
      )}
      {adSlot && (
        <View className="px-4 pt-2" style={{ marginBottom: clearance }}>
          <AdBanner slot={adSlot} />
        </View>
      )}
    </>
  );
}
