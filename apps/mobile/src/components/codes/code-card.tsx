import { type Code, formatAge } from '@evenhand/contracts';
import { setStringAsync } from 'expo-clipboard';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Note } from '@/components/ui/note';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { useRuntime } from '@/hooks/use-runtime';
import { useUserData } from '@/hooks/use-user-data';
import { cn } from '@/lib/cn';
import { askAbout, withOwnAnswer } from '@/services/codes/answers';
import type { CodeAnswer } from '@/services/storage/schema';

interface CodeCardProps {
  code: Code;
  now: number;
  picked: boolean;
}

export const CodeCard = memo(function CodeCard({ code: listed, now, picked }: CodeCardProps) {
  const runtime = useRuntime();
  const answer = useUserData(({ codeAnswers }) => codeAnswers[listed.id]);
  const { code, reward, status } = listed;
  const active = status === 'active';

  async function copy() {
    if (!(await setStringAsync(code).catch(() => false))) {
      return toast("Couldn't copy. Select the code and copy it yourself.", { problem: true });
    }
    toast(`Copied ${code}`);
    await askAbout(runtime, listed);
  }

  return (
    <Card
      testID="code-card"
      className={cn('grow p-0', !active && 'bg-page', picked && 'border-ink')}
    >
      <View className="grow gap-0.5 px-4 pt-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text
            selectable
            mono
            bold
            variant="heading"
            tone={active ? 'ink' : 'muted'}
            className="max-w-full"
          >
            {code}
          </Text>
          {!active && <Badge label="Likely expired" className="self-center" />}
        </View>
        <Text tone={active && reward ? 'ink' : 'muted'}>{reward || 'Reward not known'}</Text>
        {answer && <OwnAnswer {...answer} />}
      </View>
      <TrackRecord code={withOwnAnswer(listed, answer)} now={now} />
      <Button
        label="Copy"
        aria-label={`Copy ${code}`}
        icon={CopyIcon}
        variant={active ? 'tonal' : 'ghost'}
        className="rounded-t-none rounded-b-card border-t border-line web:-outline-offset-2"
        onPress={copy}
      />
    </Card>
  );
});

function OwnAnswer({ worked, synced }: CodeAnswer) {
  const text = `You said it ${worked ? 'worked' : 'failed'}${synced ? '' : ' · not sent yet'}`;
  return <Note icon={worked ? CheckIcon : XIcon} text={text} className="mt-1" />;
}

function TrackRecord({ code, now }: Omit<CodeCardProps, 'picked'>) {
  const format = useFormat();
  const { worksCount, failsCount, lastWorkedAt, firstSeenAt } = code;
  return (
    <View className="gap-0.5 px-4 py-3">
      <View className="flex-row flex-wrap gap-x-4">
        <Text variant="small" mono tone={worksCount > 0 ? 'gain' : 'muted'}>
          {`${format.short(worksCount)} worked`}
        </Text>
        <Text variant="small" mono tone={failsCount > 0 ? 'loss' : 'muted'}>
          {`${format.short(failsCount)} failed`}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption" tone="muted">
          {lastWorkedAt ? `Last worked ${formatAge(lastWorkedAt, now)}` : 'Not confirmed yet'}
        </Text>
        <Text variant="caption" tone="muted">
          {`First seen ${formatAge(firstSeenAt, now)}`}
        </Text>
      </View>
    </View>
  );
}
