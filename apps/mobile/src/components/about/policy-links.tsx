import { SectionLabel } from '@/components/ui/section-label';
import { useRuntime } from '@/hooks/use-runtime';
import { LinkRow } from './link-row';

export function PolicyLinks() {
  const { backend } = useRuntime();
  return (
    <>
      <SectionLabel>Small print</SectionLabel>
      <LinkRow title="Privacy policy" address={backend.pageUrl('privacy')} />
      <LinkRow title="Terms of use" address={backend.pageUrl('terms')} />
    </>
  );
}
