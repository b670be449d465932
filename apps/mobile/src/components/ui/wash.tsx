import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { usePalette, type ColorToken } from '@/hooks/use-palette';

const styles = StyleSheet.create({
  wash: { position: 'absolute', inset: 0, opacity: 0.1, pointerEvents: 'none' },
});

/** The faint gradient behind the verdict and badges. Its parent clips it. */
export function Wash({ tone }: { tone: ColorToken }) {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette[tone], palette.raised]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.wash}
    />
  );
}
