import {
  cityName,
  describeNights,
  findBookingClashes,
  hasDates,
  stayDates,
  type Catalog,
  type Plan,
} from '@trip-planner/rules';
import { Fragment, useMemo, type ReactElement } from 'react';
import { BookingCard } from '../../components/booking/BookingCard';
import { SampleNotice } from '../../components/booking/SampleNotice';
import { ActionRow, Button, Notice, Section, Text } from '../../components/ui';
import { useTripBookings } from '../../editing/useTripBookings';
import { useStackNavigation } from '../../navigation/useStackNavigation';

interface BookingsSectionProps {
  itineraryId: string;
  plan: Plan;
  catalog: Catalog;
  /** Shows what is booked and offers nothing more, as when offline. */
  readOnly: boolean;
}

export function BookingsSection({
  itineraryId,
  plan,
  catalog,
  readOnly,
}: BookingsSectionProps): ReactElement | null {
  const navigation = useStackNavigation();
  const { bookings } = useTripBookings(itineraryId);
  const clashes = useMemo(
    () => findBookingClashes(plan, bookings, catalog),
    [plan, bookings, catalog],
  );
  if (readOnly && bookings.length === 0) {
    return null;
  }

  return (
    <Section label="Bookings">
      {bookings.map(booking => {
        const clash = clashes.find(each => each.booking === booking);
        return (
          <Fragment key={booking.id}>
            <BookingCard
              booking={booking}
              onPress={() => navigation.navigate('BookingConfirmation', { bookingId: booking.id })}
            />
            {clash && (
              <Notice color="warning" message={clash.message}>
                {clash.fix && !readOnly && (
                  <Button
                    compact
                    variant="secondary"
                    label="Fix in the planner"
                    onPress={() => navigation.navigate('CityPlanner', { itineraryId })}
                  />
                )}
              </Notice>
            )}
          </Fragment>
        );
      })}
      {bookings.length > 0 ? (
        <SampleNotice about="bookings" />
      ) : (
        <Text variant="caption">Nothing booked yet. Open a paid stop to buy its tickets.</Text>
      )}
      {!readOnly &&
        plan.stays.map(stay => (
          <ActionRow
            key={stay.id}
            icon="bed-outline"
            label={`Find a hotel in ${cityName(stay.cityId, catalog)}`}
            detail={hasDates(plan) ? describeNights(stayDates(plan, stay)) : undefined}
            onPress={() =>
              navigation.navigate('HotelSuggestions', {
                itineraryId,
                cityId: stay.cityId,
                stayId: stay.id,
              })
            }
          />
        ))}
    </Section>
  );
}
