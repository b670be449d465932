import { SECOND } from '@evenhand/contracts';

const LOCK = 'evenhand/storage';
const TURN_KEY = 'evenhand/turn';
const TURN_LOCK = `${TURN_KEY}/`;
const LONGEST_LAG_MS = 3 * SECOND;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const turnSeen = () => Number(localStorage.getItem(TURN_KEY)) || 0;

/**
 * Runs one task at a time across tabs. Each tab reads its own copy of localStorage, and the lock
 * can reach it before the last holder's writes do. So every turn ends by writing its number and
 * holding a lock of that name for a while, and the next turn waits until it can read the number.
 */
export const amongTabs = async <T>(task: () => Promise<T>): Promise<T> =>
  navigator.locks.request(LOCK, async () => {
    while (turnSeen() < (await turnAnnounced())) await pause(5);
    return task().finally(() => announceTurn().catch(() => undefined));
  });

async function turnAnnounced(): Promise<number> {
  const { held = [] } = await navigator.locks.query();
  return Math.max(0, ...held.map(({ name = '' }) => Number(name.split(TURN_LOCK)[1]) || 0));
}

async function announceTurn(): Promise<void> {
  const turn = turnSeen() + 1;
  localStorage.setItem(TURN_KEY, String(turn));
  await new Promise<void>((announced, failed) => {
    const hold = () => {
      announced();
      return pause(LONGEST_LAG_MS);
    };
    navigator.locks.request(TURN_LOCK + turn, { mode: 'shared' }, hold).catch(failed);
  });
}
