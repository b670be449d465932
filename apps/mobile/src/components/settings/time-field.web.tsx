import { useState } from 'react';
import type { TimeFieldProps } from './time-field.types';

/** The browser's time field. It reads as empty while half typed, which is never saved. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      className="min-h-11 max-w-full rounded-control border border-line bg-transparent px-2 font-mono-strong text-sm text-ink outline-ink focus-within:outline-2 dark:scheme-dark"
    />
  );
}
