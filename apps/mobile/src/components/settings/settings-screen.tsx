import { router } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { StackScreen } from '@/components/shell/stack-screen';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { Segmented } from '@/components/ui/segmented';
import { useRuntime } from '@/hooks/use-runtime';
import { useUserData } from '@/hooks/use-user-data';
import { AlertKinds } from './alert-kinds';
import { AlertTiming } from './alert-timing';
import { FollowedGames } from './followed-games';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const { store } = useRuntime();
  const theme = useUserData((data) => data.theme);
  const name = useUserData((data) => data.account.session?.displayName);
  return (
    <StackScreen title="Settings">
      <ListRow
        title="Account"
        detail={name ? `Signed in as ${name}` : 'Optional. Keeps your phones in step.'}
        leading={<Icon icon={UserIcon} />}
        chevron
        className="border-b-0"
        onPress={() => router.push('/account')}
      />
      <AlertKinds />
      <AlertTiming />
      <FollowedGames />
      <SectionLabel>Theme</SectionLabel>
      <Segmented
        label="Theme"
        options={THEMES}
        value={theme}
        onChange={(chosen) => void store.tryUpdate(() => ({ theme: chosen }))}
        className="mx-4 mt-2 mb-6"
      />
      <ListRow
        title="About"
        detail="Where the prices come from, and privacy"
        leading={<Icon icon={InfoIcon} />}
        chevron
        className="border-t"
        onPress={() => router.push('/about')}
      />
    </StackScreen>
  );
}
