import { Fragment, useEffect, useId, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';
import { create } from 'zustand';

const useDrawn = create(() => ({}));

/** As on a phone, sheets are drawn beside the screens, away from their owners' contexts. */
export function BottomSheetModalProvider({ children }) {
  return (
    <>
      {children}
      {Object.entries(useDrawn()).map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </>
  );
}

/** A test can replace `away` to catch a sheet while it is closing. */
export const slide = { away: (done) => done() };

/** The library's own mock is always on show and never reports that it was dismissed. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const id = useId();
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss: () =>
      slide.away(() => {
        setPresented(false);
        onDismiss();
      }),
  }));
  useEffect(() => {
    useDrawn.setState({ [id]: presented && children });
    return () => useDrawn.setState({ [id]: null });
  }, [id, presented, children]);
  return null;
}

const Scrollable = (props) => <ScrollView {...props} />;

export const useBottomSheetScrollableCreator = () => Scrollable;
