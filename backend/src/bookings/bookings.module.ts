import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog';
import { HotelsModule } from '../hotels/hotels.module';
import { ItinerariesModule } from '../itineraries/itineraries.module';
import { BookingLifecycle } from './booking-lifecycle';
import { BookingPricing } from './booking-pricing';
import { BookingStore } from './booking.store';
import { BookingsController } from './bookings.controller';
import { BookingsService } from './bookings.service';
import { LocalPaymentGateway } from './payment/local-payment-gateway';
import { PaymentGateway } from './payment/payment-gateway';
import { LocalSupplier } from './supplier/local-supplier';
import { Supplier } from './supplier/supplier';

@Module({
  imports: [CatalogModule, HotelsModule, ItinerariesModule],
  controllers: [BookingsController],
  providers: [
    BookingsService,
    BookingLifecycle,
    BookingPricing,
    BookingStore,
    { provide: PaymentGateway, useClass: LocalPaymentGateway },
    { provide: Supplier, useClass: LocalSupplier },
  ],
})
export class BookingsModule {}
