import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';

@Module({ imports: [CatalogModule], controllers: [MediaController], providers: [MediaService] })
export class MediaModule {}
