import { contactSchema, type Purchase } from '@trip-planner/rules';
import type { ReactElement, ReactNode } from 'react';
import { SampleNotice } from '../../components/booking/SampleNotice';
import { Button, Field, LoadState, Notice } from '../../components/ui';
import { useAccount, useIsOnline, useMoney } from '../../context';
import type { BookableTrip } from '../../editing/useBookableTrip';
import { useSchemaForm } from '../../lib/useSchemaForm';
import { CheckoutFrame } from './CheckoutFrame';
import { OrderSummary } from './OrderSummary';
import { PaymentSheet } from './PaymentSheet';
import { useCheckout } from './useCheckout';

interface CheckoutFormProps {
  trip: BookableTrip;
  /** Undefined until `pricing` has loaded. */
  purchase: Purchase | undefined;
  pricing: { error: Error | null; refetch: () => unknown };
  /** The choices that make up the purchase. */
  children: ReactNode;
}

export function CheckoutForm({
  trip,
  purchase,
  pricing,
  children,
}: CheckoutFormProps): ReactElement {
  const { user } = useAccount();
  const online = useIsOnline();
  const money = useMoney();
  const checkout = useCheckout(trip.itinerary.id);
  const form = useSchemaForm(
    contactSchema,
    { name: user?.displayName ?? '', email: user?.email ?? '' },
    async contact => purchase && checkout.start(purchase, contact),
  );

  const footer = (
    <>
      {checkout.problem && online ? <Notice color="danger" message={checkout.problem} /> : null}
      {!online && (
        <Notice
          icon="cloud-offline-outline"
          title="You're offline"
          message="Paying needs a connection."
        />
      )}
      <Button
        label="Continue to payment"
        busy={checkout.starting}
        disabled={!purchase || !online}
        onPress={form.submit}
      />
    </>
  );
  return (
    <CheckoutFrame tripTitle={trip.plan.title} footer={footer}>
      {purchase ? (
        <OrderSummary purchase={purchase} money={money} />
      ) : (
        online && <LoadState query={pricing} online rows={1} />
      )}
      {children}
      <Field label="Name" autoComplete="name" autoCapitalize="words" {...form.field('name')} />
      <Field
        label="E-mail"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        {...form.field('email')}
      />
      <SampleNotice about="bookings" />
      {checkout.pending && (
        <PaymentSheet booking={checkout.pending} money={money} onLeave={checkout.leave} />
      )}
    </CheckoutFrame>
  );
}
