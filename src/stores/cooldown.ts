export interface Cooldown {
  isActive(): boolean;
  /** Starts the cooldown, or extends one that is active. */
  restart(): void;
}

export function createCooldown(durationMs: number): Cooldown {
  let endTime = -Infinity;
  return {
    isActive: () => performance.now() < endTime,
    restart() {
      endTime = performance.now() + durationMs;
    },
  };
}
