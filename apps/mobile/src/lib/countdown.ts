import { SECOND } from '@evenhand/contracts';
import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

/** hh:mm:ss, rounded up so that it reads zero only at zero. Hours run on past a day. */
export function formatCountdown(msLeft: number): string {
  const left = dayjs.duration(Math.ceil(msLeft / SECOND), 'seconds');
  return `${String(Math.floor(left.asHours())).padStart(2, '0')}:${left.format('mm:ss')}`;
}

/** "5 min", "4 h" or "7 days". */
export function formatPeriod(minutes: number): string {
  if (minutes % 60 !== 0) return `${minutes} min`;
  const hours = minutes / 60;
  return hours > 24 && hours % 24 === 0 ? `${hours / 24} days` : `${hours} h`;
}
