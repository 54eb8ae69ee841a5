import { Injectable } from '@nestjs/common';
import {
  cityIdsOf,
  findHotelDatesProblem,
  findTicketDateProblem,
  findTicketOffer,
  hasDates,
  localTimeIn,
  quoteRooms,
  quoteTickets,
  type Catalog,
  type City,
  type CreateBookingRequest,
  type DatedPlan,
  type Plan,
  type Purchase,
} from '@trip-planner/rules';
import { CatalogService } from '../catalog';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { HotelsService } from '../hotels/hotels.service';

function refuseIf(problem: string | null): void {
  if (problem) {
    throw ApiError.breaksRule(problem);
  }
}

/** Checks a request against its trip and the inventory, and prices it. */
@Injectable()
export class BookingPricing {
  constructor(
    private readonly catalogs: CatalogService,
    private readonly hotels: HotelsService,
    private readonly clock: Clock,
  ) {}

  async quote(request: CreateBookingRequest, plan: Plan): Promise<Purchase> {
    if (!hasDates(plan)) {
      throw ApiError.breaksRule('Give the trip a start date before you book.');
    }
    const { catalog } = await this.catalogs.current();
    return request.type === 'ticket'
      ? this.priceTickets(request, plan, catalog)
      : this.priceRooms(request, plan, catalog);
  }

  private priceTickets(
    { refId, date, quantity }: CreateBookingRequest,
    plan: DatedPlan,
    catalog: Catalog,
  ): Purchase {
    const offer = date ? findTicketOffer(catalog, refId, date) : undefined;
    const attraction = offer && catalog.attraction(offer.attractionId);
    const city = attraction && catalog.city(attraction.cityId);
    if (!city) {
      throw ApiError.breaksRule('These tickets are not on offer.');
    }
    refuseIf(findTicketDateProblem(attraction, offer.validDate, plan, this.todayIn(city)));
    return quoteTickets(attraction, offer, quantity);
  }

  private priceRooms(
    { refId, roomId, checkIn, checkOut, quantity }: CreateBookingRequest,
    plan: DatedPlan,
    catalog: Catalog,
  ): Purchase {
    const hotel = cityIdsOf(plan)
      .flatMap(cityId => catalog.city(cityId) ?? [])
      .flatMap(city => this.hotels.hotelsIn(city))
      .find(({ id }) => id === refId);
    const city = hotel && catalog.city(hotel.cityId);
    if (!city) {
      throw ApiError.breaksRule('There is no such hotel in the cities of this trip.');
    }
    const room = hotel.rooms.find(({ id }) => id === roomId);
    if (!room || !checkIn || !checkOut) {
      throw ApiError.breaksRule(`${hotel.name} has no such room.`);
    }
    refuseIf(findHotelDatesProblem({ checkIn, checkOut }, plan, this.todayIn(city)));
    return quoteRooms(hotel, room, { checkIn, checkOut }, quantity);
  }

  private todayIn({ timeZone }: City): string {
    return localTimeIn(timeZone, this.clock.now()).date;
  }
}
