import dayjs from 'dayjs';

/** "1 list", "3 lists". */
export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "just now", "12 min ago", "30 h ago", then from 72 h "3 days ago". */
export function formatAge(at: number | string, now: number): string {
  const minutes = dayjs(now).diff(new Date(at), 'minute');
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 72 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}
