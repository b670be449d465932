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
import type { Tone } from '@/components/ui/text.variants';
import { toast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { useRuntime } from '@/hooks/use-runtime';
import { useUserData } from '@/hooks/use-user-data';
import { cn } from '@/lib/cn';
import { askAbout, withOwnAnswer } from '@/services/codes/answers';

interface CodeCardProps {
  code: Code;
  now: number;
  picked: boolean;
}

export const CodeCard = memo(function CodeCard({ code: listed, now, picked }: CodeCardProps) {
  const runtime = useRuntime();
  const answer = useUserData(({ codeAnswers }) => codeAnswers[listed.id]);
  const { code, reward, status, firstSeenAt, lastWorkedAt, worksCount, failsCount } = withOwnAnswer(
    listed,
    answer,
  );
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
      className={cn('grow gap-3', !active && 'bg-page', picked && 'border-ink')}
    >
      <View className="grow gap-1">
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
      </View>
      <View className="gap-1 border-t border-line/60 pt-3">
        <Tally count={worksCount} label="worked" tone="gain">
          {lastWorkedAt ? `Last worked ${formatAge(lastWorkedAt, now)}` : 'Not confirmed yet'}
        </Tally>
        <Tally count={failsCount} label="failed" tone="loss">
          {`First seen ${formatAge(firstSeenAt, now)}`}
        </Tally>
      </View>
      {answer && (
        <Note
          icon={answer.worked ? CheckIcon : XIcon}
          text={`You said it ${answer.worked ? 'worked' : 'failed'}${answer.synced ? '' : ' · not sent yet'}`}
        />
      )}
      <Button
        label="Copy"
        aria-label={`Copy ${code}`}
        icon={CopyIcon}
        variant={active ? 'primary' : 'outline'}
        onPress={copy}
      />
    </Card>
  );
});

interface TallyProps {
  count: number;
  label: string;
  tone: Tone;
  /** The date that stands beside it. */
  children: string;
}

function Tally({ count, label, tone, children }: TallyProps) {
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="small" mono tone={count > 0 ? tone : 'muted'}>
        {`${format.short(count)} ${label}`}
      </Text>
      <Text variant="small" tone="muted">
        {children}
      </Text>
    </View>
  );
}
