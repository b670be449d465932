import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetScrollableCreator,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ComponentType } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useResolveClassNames, withUniwind } from 'uniwind';
import { InputHost, type InputProps } from './input';
import { List, type ListProps } from './list';
import { SheetFooter, SheetHeader } from './sheet-parts';
import type { SheetProps } from './sheet.types';

const MOTION = { duration: 200 };
const TOP_GAP = 16;
const FULL_HEIGHT = ['100%'];
const SHEET_INPUT = { Field: withUniwind(BottomSheetTextInput) as ComponentType<InputProps> };

/**
 * While it slides away a sheet keeps what it last held. Each opening gets a modal of its own,
 * because one that is closing cannot be called back.
 */
export function Sheet(props: SheetProps) {
  const [last, setLast] = useState({ held: props, open: false, openings: 0 });
  if (props.open && !(last.open && last.held === props)) {
    setLast({ held: props, open: true, openings: last.openings + (last.open ? 0 : 1) });
  }
  if (!props.open && last.open) setLast({ ...last, open: false });
  if (last.openings === 0) return null;
  return <Opening key={last.openings} {...last.held} open={props.open} />;
}

function Opening(props: SheetProps) {
  const { open, onClose, mode = 'fit' } = props;
  const modal = useRef<BottomSheetModal>(null);
  const tellOwner = useRef<(() => void) | null>(null);
  const insets = useSafeAreaInsets();
  const ground = useResolveClassNames('rounded-t-sheet rounded-b-none bg-raised');
  const handle = useResolveClassNames('w-9 bg-line');

  useEffect(() => {
    Keyboard.dismiss();
    if (open) modal.current?.present();
    else modal.current?.dismiss();
  }, [open]);

  useEffect(() => {
    if (!open) return;
    tellOwner.current = onClose;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => {
      tellOwner.current = null;
      back.remove();
    };
  }, [open, onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      // Left accessible, iOS would read the whole sheet as a single control.
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={mode === 'fit'}
      snapPoints={mode === 'tall' ? FULL_HEIGHT : undefined}
      topInset={insets.top + TOP_GAP}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={MOTION}
      backdropComponent={Backdrop}
      backgroundStyle={ground}
      handleIndicatorStyle={handle}
      onDismiss={() => tellOwner.current?.()}
    >
      {mode === 'fit' ? <FitContent {...props} /> : <TallContent {...props} />}
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/** Rides up on the keyboard. */
function FitContent({ title, onClose, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View aria-modal onAccessibilityEscape={onClose} style={{ paddingBottom: insets.bottom }}>
        <InputHost value={SHEET_INPUT}>
          <SheetHeader title={title} onClose={onClose} />
          <View className="gap-4 px-4 pb-4">{children}</View>
          <SheetFooter>{footer}</SheetFooter>
        </InputHost>
      </View>
    </BottomSheetScrollView>
  );
}

/** Has no room to ride up, so it gives its foot to the keyboard. */
function TallContent({ title, onClose, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      className="flex-1"
      style={{ paddingBottom: Math.max(insets.bottom, keyboard) }}
    >
      <SheetHeader title={title} onClose={onClose} />
      <View className="flex-1">{children}</View>
      <SheetFooter>{footer}</SheetFooter>
    </View>
  );
}

/** A list inside a tall sheet: pulling down from its top closes the sheet. */
export function SheetList<T>(props: ListProps<T>) {
  return <List renderScrollComponent={useBottomSheetScrollableCreator()} {...props} />;
}
