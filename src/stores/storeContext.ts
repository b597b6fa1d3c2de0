import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

/**
 * Store actions write to SQLite and update state inside one `database.runTask` call. A failed write
 * therefore leaves state unchanged, and state changes in the order of the writes.
 */
export interface StoreContext {
  database: Database;
  services: Services;
}

export function createTimestamp({ services }: StoreContext): string {
  return services.clock.getNow().toISOString();
}
