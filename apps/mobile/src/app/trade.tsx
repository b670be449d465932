import { useLocalSearchParams } from 'expo-router';
import { SharedTrade } from '@/components/trade/shared-trade';

export default function SharedTradeRoute() {
  return <SharedTrade params={useLocalSearchParams()} />;
}
