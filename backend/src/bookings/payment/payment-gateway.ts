import type { TestCard } from '@trip-planner/rules';

export type PaymentOutcome =
  { result: 'paid'; reference: string } | { result: 'declined' | 'cancelled' };
export type PaymentResult = PaymentOutcome['result'];

export interface Charge {
  amount: number;
  currency: string;
}

/** The gateway did not answer, so the payment may or may not have been taken. */
export class GatewayTimeout extends Error {}

/**
 * A booking has one payment, and its first outcome is final: every later `pay` or `cancel`, from
 * any process, gets that outcome again. This is what makes retries and restarts safe.
 */
export abstract class PaymentGateway {
  /** Rejects with a `GatewayTimeout` when there is no answer. */
  abstract pay(bookingId: string, charge: Charge, card: TestCard): Promise<PaymentOutcome>;

  /** Ends a payment that has not been taken. One that has been is answered as paid. */
  abstract cancel(bookingId: string, charge: Charge): Promise<PaymentOutcome>;

  /** Gives back all that was taken, once however often it is asked. */
  abstract refund(bookingId: string): Promise<void>;
}
