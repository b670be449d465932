export interface TimeFieldProps {
  label: string;
  /** HH:MM, on a 24-hour clock. */
  value: string;
  onChange: (value: string) => void;
}
