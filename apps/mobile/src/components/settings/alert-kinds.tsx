import { router } from 'expo-router';
import { Platform, View } from 'react-native';
import { PermissionNote } from '@/components/alerts/permission-note';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { SectionLabel } from '@/components/ui/section-label';
import { Switch } from '@/components/ui/switch';
import { useAlertPermission } from '@/hooks/use-alert-permission';
import { useAlertSettings } from '@/hooks/use-alert-settings';
import { openAlarmSettings } from '@/lib/system-settings';

const TOGGLES = [
  { key: 'enabled', label: 'Send alerts', detail: 'Only about your own items and games' },
  { key: 'priceMoves', label: 'Price moves', detail: 'Your stuff moves 10% or more in a day' },
  { key: 'bells', label: 'Shop bells', detail: 'An item is about to leave the shop' },
  { key: 'newCodes', label: 'New codes', detail: 'In the games you follow' },
] as const;

const PROMISE =
  Platform.OS === 'web'
    ? 'Evenhand uses no push service. In a browser, alerts come only while this tab is open.'
    : 'Evenhand uses no push service. With notifications on, a bell for stock you have seen rings ' +
      'even when the app is closed. Anything else is checked while the app is open, and only now ' +
      'and then when it is not, so it can come hours late or not at all.';

export function AlertKinds() {
  const { settings, change } = useAlertSettings();
  const { state, ask } = useAlertPermission();
  return (
    <>
      <SectionLabel className="pt-4">Alerts</SectionLabel>
      {settings.enabled && <PermissionNote className="px-4 py-2" />}
      {TOGGLES.map(({ key, label, detail }) => (
        <Switch
          key={key}
          label={label}
          detail={detail}
          value={settings[key]}
          disabled={key !== 'enabled' && !settings.enabled}
          onChange={(on) => {
            change({ [key]: on });
            if (on) void ask();
          }}
        />
      ))}
      <ListRow title="Recent alerts" chevron onPress={() => router.push('/alerts')} />
      <Note text={PROMISE} className="px-4 pt-3" />
      {openAlarmSettings && state === 'granted' && (
        <View className="items-start gap-2 px-4 pt-3">
          <Note text="Android can ring a bell up to an hour late unless you allow alarms for Evenhand." />
          <Button
            label="Alarms & reminders"
            variant="outline"
            size="compact"
            className="ml-6"
            onPress={openAlarmSettings}
          />
        </View>
      )}
    </>
  );
}
