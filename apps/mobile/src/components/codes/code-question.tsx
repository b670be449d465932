import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/hooks/use-runtime';
import { useUserData } from '@/hooks/use-user-data';
import { answerQuestion, skipQuestion } from '@/services/codes/answers';

/** Shows over any tab, because a phone often closes the app while its user is in the game. */
export function CodeQuestion() {
  const runtime = useRuntime();
  const question = useUserData((data) => data.pendingQuestion);
  const skip = () => skipQuestion(runtime);
  const answer = (worked: boolean) => () => answerQuestion(runtime, worked);

  return (
    <Sheet open={question !== null} onClose={skip} title="Did it work?">
      <View className="gap-1">
        <Text selectable mono bold variant="title">
          {question?.code}
        </Text>
        <Text variant="small" tone="muted">
          Try it in the game, then come back and tell other players. If you had used it before,
          choose Skip.
        </Text>
      </View>
      <View className="gap-2">
        <View className="flex-row gap-2">
          <Button label="Yes" icon={CheckIcon} className="flex-1" onPress={answer(true)} />
          <Button label="No" icon={XIcon} className="flex-1" onPress={answer(false)} />
        </View>
        <Button label="Skip" variant="ghost" onPress={skip} />
      </View>
    </Sheet>
  );
}
