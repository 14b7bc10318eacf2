// localStorage reaches other windows a moment after a write, so holding a Web Lock does not mean seeing what
// its last holder wrote. Each writer therefore ends by storing a turn number, and then holds a second lock
// named after that number. Lock names are never stale, so the next writer knows which turn to wait for.

const LOCK = 'temari';
const TURN_KEY = 'temari:turn';
const TURN_LOCK = /^temari:turn:(\d+)$/;

let ownTurn: { readonly number: number; readonly release: () => void } | undefined;
let hasWritten = false;

/** A task that writes nothing takes no turn. */
export const noteWrite = (): void => void (hasWritten = true);

const storedTurn = (): number => Number(localStorage.getItem(TURN_KEY)) || 0;

async function lastTurnElsewhere(): Promise<number> {
  const { held = [] } = await navigator.locks.query();
  const turns = held.map(({ name = '' }) => Number(TURN_LOCK.exec(name)?.[1] ?? 0));
  return Math.max(0, ...turns.filter((turn) => turn !== ownTurn?.number));
}

function untilStored(turn: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    // With no turn at all, the site's data has been cleared and none will come.
    const check = (): void => void ((storedTurn() >= turn || storedTurn() === 0) && resolve());
    addEventListener('storage', check, { signal });
    signal.addEventListener('abort', () => resolve());
    if (signal.aborted) resolve();
    check();
  });
}

function announceTurn(number: number): Promise<void> {
  return new Promise((resolve, reject) => {
    localStorage.setItem(TURN_KEY, String(number));
    const hold = (): Promise<void> =>
      new Promise((release) => {
        ownTurn?.release();
        ownTurn = { number, release };
        resolve();
      });
    navigator.locks.request(`${TURN_KEY}:${number}`, { mode: 'shared' }, hold).catch(reject);
  });
}

/** Runs `task` once no other window is writing and all that they wrote has arrived here. */
export function withLock<Result>(task: () => Promise<Result>): Promise<Result> {
  // A hidden page may be closing. It cannot wait, and a save now beats none.
  if (document.hidden || !navigator.locks) return task();
  return new Promise((resolve) => {
    const waiting = new AbortController();
    const { signal } = waiting;
    let result: Promise<Result> | undefined;
    function runOnce(): Promise<Result> {
      if (!result) {
        waiting.abort();
        hasWritten = false;
        resolve((result = task()));
      }
      return result;
    }
    document.addEventListener('visibilitychange', runOnce, { signal });
    addEventListener('pagehide', runOnce, { signal });
    navigator.locks
      .request(LOCK, async () => {
        const lastTurn = await lastTurnElsewhere();
        await untilStored(lastTurn, signal);
        await runOnce();
        if (hasWritten) await announceTurn(Math.max(lastTurn, storedTurn(), ownTurn?.number ?? 0) + 1);
      })
      // Where locks are refused the task still runs. Its own failure reaches the caller through `result`.
      .catch(() => void runOnce());
  });
}
