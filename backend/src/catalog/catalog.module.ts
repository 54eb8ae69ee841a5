import { Module } from '@nestjs/common';
import { PhotoStore } from '../media/photo.store';
import { CatalogController } from './catalog.controller';
import { CatalogService } from './catalog.service';
import { ImportService } from './import/import.service';
import { PlaceStore } from './place.store';

@Module({
  controllers: [CatalogController],
  providers: [CatalogService, ImportService, PlaceStore, PhotoStore],
  exports: [CatalogService, PlaceStore, PhotoStore],
})
export class CatalogModule {}
