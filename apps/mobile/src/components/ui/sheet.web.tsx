import { Modal, ScrollView, View } from 'react-native';
import { useFocusReturn } from '@/hooks/use-focus-return';
import { useWide } from '@/hooks/use-wide';
import { cn } from '@/lib/cn';
import { SheetFooter, SheetHeader } from './sheet-parts';
import type { SheetProps } from './sheet.types';

export { List as SheetList } from './list';

export function Sheet(props: SheetProps) {
  return props.open ? <OpenSheet {...props} /> : null;
}

/** The browser's Modal traps focus and closes on Escape. On a wide screen it is centred. */
function OpenSheet({ title, onClose, mode = 'fit', footer, children }: SheetProps) {
  const wide = useWide();
  useFocusReturn();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View
        className={cn('flex-1 items-center', wide ? 'justify-center py-6' : 'justify-end pt-3')}
      >
        <div
          aria-hidden
          onClick={onClose}
          className="absolute inset-0 bg-black/60 web:duration-200 web:starting:opacity-0"
        />
        <View
          className={cn(
            'max-h-full w-full max-w-sheet overflow-hidden border-line bg-raised pt-2',
            'web:ease-out web:motion-safe:transition-transform web:motion-safe:duration-200 web:starting:translate-y-8',
            wide ? 'rounded-sheet border' : 'rounded-t-sheet border-t pb-safe',
            mode === 'tall' && (wide ? 'h-180' : 'h-full'),
          )}
        >
          <SheetHeader title={title} onClose={onClose} />
          {mode === 'tall' ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView contentContainerClassName="gap-4 px-4 pt-1 pb-4">{children}</ScrollView>
          )}
          <SheetFooter>{footer}</SheetFooter>
        </View>
      </View>
    </Modal>
  );
}
