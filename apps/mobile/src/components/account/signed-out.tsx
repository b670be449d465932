import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { View } from 'react-native';
import { PolicyLinks } from '@/components/about/policy-links';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Note } from '@/components/ui/note';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useSignIn } from '@/hooks/use-sign-in';

export function SignedOut({ endedByServer }: { endedByServer: boolean }) {
  return (
    <>
      <Card className="mx-4 mt-2 gap-4">
        <View className="gap-2">
          <Heading variant="title">Your stuff on every phone</Heading>
          <Text tone="muted">An account is optional. Everything works without one.</Text>
        </View>
        {endedByServer && (
          <Note problem text="You were signed out. Your stuff is still on this phone." />
        )}
        <SignInButton />
      </Card>
      <SectionLabel>How it works</SectionLabel>
      <View className="gap-3 px-4 pt-2">
        <Note icon={ArrowsClockwiseIcon} text="Your items, bells and alert settings sync." />
        <Note
          icon={LockSimpleIcon}
          text="You log in on Roblox's own page. Evenhand never sees your password."
        />
        <Note
          icon={UserIcon}
          text="From Roblox we keep only your user id and display name. We can't touch your items or Robux."
        />
      </View>
      <PolicyLinks />
    </>
  );
}

function SignInButton() {
  const { availability, busy, problem, start, retry } = useSignIn();
  if (availability === 'unavailable') {
    return <Note text="Sign-in is unavailable here. To move to a new phone, export My stuff." />;
  }
  if (availability === 'offline') {
    return (
      <>
        <Note icon={CloudSlashIcon} text="Can't reach sign-in right now. Check your connection." />
        <Button label="Try again" variant="outline" onPress={retry} />
      </>
    );
  }
  return (
    <>
      {problem && <Note problem text={problem} />}
      <Button
        label="Sign in with Roblox"
        busy={busy || availability === 'checking'}
        onPress={start}
      />
      <Text variant="small" tone="muted">
        For Roblox accounts aged 13 and up. Anyone can move to a new phone by exporting My stuff.
      </Text>
    </>
  );
}
