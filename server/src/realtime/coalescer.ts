/**
 * Returns a function that schedules `action` for a key: at once if the key is idle, otherwise once more,
 * `intervalMs` after the current run ends. `action` must not reject.
 */
export function createCoalescer(intervalMs: number, action: (key: string) => Promise<void> | void) {
  const activeKeys = new Set<string>();
  const pendingKeys = new Set<string>();

  async function drainKey(key: string): Promise<void> {
    activeKeys.add(key);
    while (pendingKeys.delete(key)) {
      await action(key);
      await new Promise((resolve) => setTimeout(resolve, intervalMs).unref());
    }
    activeKeys.delete(key);
  }

  return (key: string): void => {
    pendingKeys.add(key);
    if (!activeKeys.has(key)) void drainKey(key);
  };
}
