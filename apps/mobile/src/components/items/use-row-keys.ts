import { useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { isFamilyRow, type FamilyRow, type Row } from './rows';

interface RowKeys {
  rows: Row[];
  /** Whether Enter picks the first row before any arrow is pressed. */
  startsOnFirst: boolean;
  onMove: (index: number) => void;
  onPick: (row: FamilyRow) => void;
}

/** In a browser, the arrows move through the rows and Enter picks, while the field keeps focus. */
export function useRowKeys({ rows, startsOnFirst, onMove, onPick }: RowKeys) {
  const [moved, setMoved] = useState<{ rows: Row[]; index: number }>();
  if (Platform.OS !== 'web') return { active: -1, fieldProps: {} };

  const first = startsOnFirst ? rows.findIndex(isFamilyRow) : -1;
  const active = moved?.rows === rows ? moved.index : first;

  const fieldProps: TextInputProps = {
    blurOnSubmit: false,
    onSubmitEditing() {
      const row = rows[active];
      if (isFamilyRow(row)) onPick(row);
    },
    onKeyPress(event) {
      const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      const index = [active + step, active + 2 * step].find((at) => isFamilyRow(rows[at]));
      if (index === undefined) return;
      setMoved({ rows, index });
      onMove(index);
    },
  };
  return { active, fieldProps };
}
