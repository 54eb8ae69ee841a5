import { useState, type ReactElement } from 'react';
import { useMyBookings } from '../../api/bookings';
import { BookingCard } from '../../components/booking/BookingCard';
import { SampleNotice } from '../../components/booking/SampleNotice';
import { Button, LoadState, Section } from '../../components/ui';
import { useIsOnline } from '../../context';
import { useStackNavigation } from '../../navigation/useStackNavigation';

const STEP = 10;

/** The account's bookings, those of deleted trips too. It draws nothing when there are none. */
export function BookingList(): ReactElement | null {
  const navigation = useStackNavigation();
  const online = useIsOnline();
  const query = useMyBookings();
  const [shown, setShown] = useState(STEP);
  const bookings = query.data;

  if (!bookings?.length) {
    return query.error && online ? (
      <Section label="Bookings">
        <LoadState query={query} online />
      </Section>
    ) : null;
  }
  return (
    <Section label="Bookings">
      {bookings.slice(0, shown).map(booking => (
        <BookingCard
          key={booking.id}
          booking={booking}
          showProgress
          onPress={() => navigation.navigate('BookingConfirmation', { bookingId: booking.id })}
        />
      ))}
      {bookings.length > shown && (
        <Button
          variant="plain"
          label="Show older bookings"
          onPress={() => setShown(shown + STEP)}
        />
      )}
      <SampleNotice about="bookings" />
    </Section>
  );
}
