import { useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

/** The library's own mock is always on show and never reports that it was dismissed. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss() {
      setPresented(false);
      onDismiss();
    },
  }));
  return presented && children;
}

const Scrollable = (props) => <ScrollView {...props} />;

export const useBottomSheetScrollableCreator = () => Scrollable;
