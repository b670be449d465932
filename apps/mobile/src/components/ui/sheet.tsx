import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetScrollableCreator,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ComponentType } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useResolveClassNames, withUniwind } from 'uniwind';
import { InputHost, type InputProps } from './input';
import { List, type ListProps } from './list';
import { countOpenSheet } from './open-sheets';
import { SheetFooter, SheetHeader } from './sheet-parts';
import type { SheetProps } from './sheet.types';

const MOTION = { duration: 200 };
const TOP_GAP = 16;
/** Keeps a sheet readable on a tablet, and clear of the notch of a phone on its side. */
const WIDEST = 560;
/** Without this, Android's sheet takes sideways drags too, and a row of chips cannot scroll. */
const PULL_FROM: [number, number] = [-8, 8];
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
  const { mode = 'fit' } = props;
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const ground = useResolveClassNames('rounded-t-sheet rounded-b-none bg-raised');
  const handle = useResolveClassNames('w-9 bg-line');

  return (
    <BottomSheetModal
      {...usePresentation(props)}
      // Left accessible, iOS would read the whole sheet as a single control.
      accessible={false}
      stackBehavior="push"
      enableDynamicSizing={mode === 'fit'}
      snapPoints={mode === 'tall' ? FULL_HEIGHT : undefined}
      topInset={insets.top + TOP_GAP}
      activeOffsetY={PULL_FROM}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={MOTION}
      backdropComponent={Backdrop}
      style={{ marginHorizontal: Math.max(0, width - WIDEST) / 2 }}
      backgroundStyle={ground}
      handleIndicatorStyle={handle}
    >
      {mode === 'fit' ? <FitContent {...props} /> : <TallContent {...props} />}
    </BottomSheetModal>
  );
}

/** Makes the modal follow `open`, and tells the owner when the user closes it. */
function usePresentation({ open, onClose }: SheetProps) {
  const ref = useRef<BottomSheetModal>(null);
  const tellOwner = useRef<(() => void) | null>(null);

  useEffect(() => {
    tellOwner.current = open ? onClose : null;
    return () => void (tellOwner.current = null);
  }, [open, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    if (!open) return void ref.current?.dismiss();
    ref.current?.present();
    const uncount = countOpenSheet();
    // Added once for each opening, so that the back key reaches the topmost sheet.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      tellOwner.current?.();
      return true;
    });
    return () => {
      uncount();
      back.remove();
    };
  }, [open]);

  return { ref, onDismiss: () => tellOwner.current?.() };
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

/** A sheet that is sliding away takes no touches, or a double tap would act twice. */
const frameProps = ({ open, onClose }: SheetProps, paddingBottom: number): ViewProps => ({
  onAccessibilityEscape: onClose,
  style: { paddingBottom, pointerEvents: open ? 'auto' : 'none' },
});

/** Rides up on the keyboard. */
function FitContent(props: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View {...frameProps(props, insets.bottom)}>
        <InputHost value={SHEET_INPUT}>
          <Parts {...props} bodyClassName="gap-4 px-4 pb-4" />
        </InputHost>
      </View>
    </BottomSheetScrollView>
  );
}

/** Has no room to ride up, so it gives its foot to the keyboard. */
function TallContent(props: SheetProps) {
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View className="flex-1" {...frameProps(props, Math.max(insets.bottom, keyboard))}>
      <Parts {...props} bodyClassName="flex-1" />
    </View>
  );
}

function Parts(props: SheetProps & { bodyClassName: string }) {
  return (
    <>
      <SheetHeader title={props.title} onClose={props.onClose} />
      <View className={props.bodyClassName}>{props.children}</View>
      <SheetFooter>{props.footer}</SheetFooter>
    </>
  );
}

/** A list inside a tall sheet: pulling down from its top closes the sheet. */
export function SheetList<T>(props: ListProps<T>) {
  return <List renderScrollComponent={useBottomSheetScrollableCreator()} {...props} />;
}
