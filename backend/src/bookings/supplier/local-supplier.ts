import type { Booking } from '@trip-planner/rules';
import { Supplier, type SupplierAnswer } from './supplier';

/** A booking with this contact address is refused, so that a refund can be tried out. */
export const SOLD_OUT_EMAIL = 'sold-out@example.com';

/** Confirms sample inventory. Nothing real is reserved. */
export class LocalSupplier extends Supplier {
  async confirm({ id, contact }: Booking): Promise<SupplierAnswer> {
    return contact.email === SOLD_OUT_EMAIL
      ? { confirmed: false }
      : { confirmed: true, code: `SAMPLE-${id.slice(0, 8).toUpperCase()}` };
  }
}
