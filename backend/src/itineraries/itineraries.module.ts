import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog';
import { BundledTripsService } from './bundled-trips.service';
import { EditorItinerariesController } from './editor-itineraries.controller';
import { ExploreController } from './explore/explore.controller';
import { ExploreService } from './explore/explore.service';
import { ItinerariesController } from './itineraries.controller';
import { ItinerariesService } from './itineraries.service';
import { SavingService } from './saving.service';
import { ShareController } from './share.controller';
import { SharingService } from './sharing.service';

@Module({
  imports: [CatalogModule],
  controllers: [
    ItinerariesController,
    EditorItinerariesController,
    ShareController,
    ExploreController,
  ],
  providers: [
    ItinerariesService,
    SavingService,
    SharingService,
    ExploreService,
    BundledTripsService,
  ],
  exports: [ItinerariesService],
})
export class ItinerariesModule {}
