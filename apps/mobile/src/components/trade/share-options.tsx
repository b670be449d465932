import { tradeLinkParams, tradeShareText, verdictText } from '@evenhand/contracts';
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Platform, Share, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import type { Judged } from './types';

export function ShareOptions({
  judgement,
  catalogue,
  now,
  onDone,
}: Judged & { onDone: () => void }) {
  const { lines, pricesAt } = judgement;
  const verdict = verdictText(judgement, useFormat());
  const link = createURL('trade', { queryParams: tradeLinkParams(catalogue.game.id, lines) });
  const message = tradeShareText(catalogue, lines, now, { verdict, pricesAt, link });
  const hasShareSheet = Platform.OS !== 'web' || 'share' in navigator;

  async function copy(what: string, text: string) {
    const copied = await setStringAsync(text).catch(() => false);
    if (!copied) return toast("Couldn't copy. Select the text instead.", { problem: true });
    onDone();
    toast(`${what} copied`);
  }

  const send = () =>
    Share.share({ message }).then(onDone, (error: Error) => {
      // That is how a browser says that the user closed its share sheet.
      if (error.name !== 'AbortError') toast("Couldn't share. Copy it instead.", { problem: true });
    });

  return (
    <>
      <Text selectable variant="small" className="rounded-control border border-line bg-page p-3">
        {message}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Copy link"
          variant="outline"
          className="grow"
          onPress={() => copy('Link', link)}
        />
        <Button
          label="Copy text"
          variant={hasShareSheet ? 'outline' : 'primary'}
          className="grow"
          onPress={() => copy('Trade', message)}
        />
        {hasShareSheet && <Button label="Send to…" className="w-full" onPress={send} />}
      </View>
    </>
  );
}
