import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog';
import { ItinerariesModule } from '../itineraries/itineraries.module';
import { RatesModule } from '../rates/rates.module';
import { HotelsController } from './hotels.controller';
import { HotelsService } from './hotels.service';

@Module({
  imports: [CatalogModule, ItinerariesModule, RatesModule],
  controllers: [HotelsController],
  providers: [HotelsService],
  exports: [HotelsService],
})
export class HotelsModule {}
