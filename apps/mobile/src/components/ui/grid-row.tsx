import type { ReactNode } from 'react';
import { View } from 'react-native';

interface GridRowProps {
  columns: number;
  children: ReactNode[];
}

/** One row of equal cards, with its gutters. A short last row keeps the others' card width. */
export function GridRow({ columns, children }: GridRowProps) {
  return (
    <View className="flex-row gap-2 px-4 pb-2">
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} className="flex-1">
          {children[column]}
        </View>
      ))}
    </View>
  );
}
