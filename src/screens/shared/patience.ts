const PATIENCE_MS = 15_000;

/** Rejects once a vendor has taken too long. The work itself carries on. */
export function inTime<Value>(work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer in time.')), PATIENCE_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** For background work whose failure is nothing the owner could act on. */
export const silently = (work: Promise<unknown>): void => void work.catch(() => undefined);
