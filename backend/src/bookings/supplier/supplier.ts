import type { Booking } from '@trip-planner/rules';

export type SupplierAnswer = { confirmed: true; code: string } | { confirmed: false };

/** Whoever provides the room or the tickets. */
export abstract class Supplier {
  /** Must give the same answer when it is asked again. If it rejects, it is asked again later. */
  abstract confirm(booking: Booking): Promise<SupplierAnswer>;
}
