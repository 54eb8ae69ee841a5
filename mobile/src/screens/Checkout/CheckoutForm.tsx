import { contactSchema, type Purchase } from '@trip-planner/rules';
import { useFormik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { SampleNotice } from '../../components/booking/SampleNotice';
import { Button, Field, LoadState, Notice } from '../../components/ui';
import { useAccount, useIsOnline, useMoney } from '../../context';
import type { BookableTrip } from '../../editing/useBookableTrip';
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
  const form = useFormik({
    initialValues: { name: user?.displayName ?? '', email: user?.email ?? '' },
    validate: validateWith(contactSchema),
    onSubmit: values => purchase && checkout.start(purchase, contactSchema.parse(values)),
  });

  const footer = (
    <>
      {checkout.problem && online ? <Notice color="danger" message={checkout.problem} /> : null}
      {!online && (
        <Notice icon="cloud-offline-outline" title="You're offline" message="Paying needs a connection." />
      )}
      <Button
        label="Continue to payment"
        busy={checkout.starting}
        disabled={!purchase || !online}
        onPress={form.handleSubmit}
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
      <Field
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        value={form.values.name}
        error={form.touched.name ? form.errors.name : undefined}
        onChangeText={form.handleChange('name')}
        onBlur={() => form.setFieldTouched('name')}
      />
      <Field
        label="E-mail"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        value={form.values.email}
        error={form.touched.email ? form.errors.email : undefined}
        onChangeText={form.handleChange('email')}
        onBlur={() => form.setFieldTouched('email')}
      />
      <SampleNotice about="bookings" />
      {checkout.pending && (
        <PaymentSheet booking={checkout.pending} money={money} onLeave={checkout.leave} />
      )}
    </CheckoutFrame>
  );
}
