export interface Cooldown {
  start(): void;
  /** Returns true if the tap falls into the cooldown, which it then extends. */
  absorbTap(): boolean;
}

export function createCooldown(durationMs: number): Cooldown {
  let endTime = -Infinity;

  function start(): void {
    endTime = performance.now() + durationMs;
  }

  return {
    start,
    absorbTap() {
      const isActive = performance.now() < endTime;
      if (isActive) start();
      return isActive;
    },
  };
}
