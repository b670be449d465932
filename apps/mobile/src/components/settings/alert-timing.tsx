import { MAX_DAILY_CAP, MAX_LEAD_MINUTES } from '@evenhand/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '@/components/ui/section-label';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useAlertSettings } from '@/hooks/use-alert-settings';
import { cn } from '@/lib/cn';
import { TimeField } from './time-field';

export function AlertTiming() {
  const { settings, change } = useAlertSettings();
  const neverQuiet = settings.quietStart === settings.quietEnd;
  return (
    <>
      <SectionLabel>When and how often</SectionLabel>
      <ControlRow title="Daily cap" detail="Most alerts in a day">
        <Stepper
          label="Daily cap"
          className="min-w-38.5"
          value={settings.dailyCap}
          min={1}
          max={MAX_DAILY_CAP}
          onChange={(dailyCap) => change({ dailyCap })}
        />
      </ControlRow>
      <ControlRow title="Bell lead" detail="Minutes of warning">
        <Stepper
          label="Bell lead"
          value={settings.bellLeadMinutes}
          min={1}
          max={MAX_LEAD_MINUTES}
          onChange={(bellLeadMinutes) => change({ bellLeadMinutes })}
        />
      </ControlRow>
      <ControlRow
        title="Quiet hours"
        detail={
          neverQuiet
            ? 'Off, because both times are the same'
            : 'Set both times the same to turn this off'
        }
        className="border-b-0"
      >
        <View className="shrink flex-row flex-wrap items-center gap-2">
          <TimeField
            label="Quiet hours start"
            value={settings.quietStart}
            onChange={(quietStart) => change({ quietStart })}
          />
          <Text variant="small" tone="muted">
            to
          </Text>
          <TimeField
            label="Quiet hours end"
            value={settings.quietEnd}
            onChange={(quietEnd) => change({ quietEnd })}
          />
        </View>
      </ControlRow>
    </>
  );
}

interface ControlRowProps {
  title: string;
  detail: string;
  className?: string;
  children: ReactNode;
}

/** The control drops beneath its words when there is no room beside them. */
function ControlRow({ title, detail, className, children }: ControlRowProps) {
  return (
    <View
      className={cn(
        'flex-row flex-wrap items-center gap-x-3 gap-y-2 border-b border-line/60 px-4 py-2.5',
        className,
      )}
    >
      <View className="shrink grow basis-[7.5rem] gap-0.5">
        <Text bold>{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}
