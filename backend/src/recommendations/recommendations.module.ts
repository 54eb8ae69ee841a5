import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog';
import { PreferencesModule } from '../preferences/preferences.module';
import { RatesModule } from '../rates/rates.module';
import { RecommendationsController } from './recommendations.controller';
import { RecommendationsService } from './recommendations.service';

@Module({
  imports: [CatalogModule, PreferencesModule, RatesModule],
  controllers: [RecommendationsController],
  providers: [RecommendationsService],
})
export class RecommendationsModule {}
