/** A picker is open while it is mounted. Times are epoch milliseconds. */
export interface DateTimePickerProps {
  /** The part of `value` to change. The other part is kept. */
  mode: 'date' | 'time';
  value: number;
  /** A time on the last date that can be chosen. */
  maxValue: number;
  onChange: (value: number) => void;
  /** Called when the picker has closed itself. */
  onClose: () => void;
}
