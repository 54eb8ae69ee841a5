import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiCreatedResponse, ApiProduces } from '@nestjs/swagger';
import { LIMITS, type Photo } from '@trip-planner/rules';
import type { Response } from 'express';
import { EditorsOnly, Public } from '../common/access';
import { ApiError } from '../common/api-error';
import { KEEP_FOR_EVER } from '../common/caching';
import { PhotoDto, PhotoUploadDto } from './dto/media.dto';
import { MediaService } from './media.service';
import { PhotoStore } from './photo.store';

const UPLOAD_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 8192 };

@Controller()
export class MediaController {
  constructor(
    private readonly media: MediaService,
    private readonly photos: PhotoStore,
  ) {}

  @Public()
  @Get('media/:id/:size.jpg')
  @ApiProduces('image/jpeg')
  async file(
    @Param('id') id: string,
    @Param('size') size: string,
    @Res() response: Response,
  ): Promise<void> {
    const bytes = await this.photos.file(id, size);
    if (!bytes) {
      throw ApiError.notFound('There is no such photo.');
    }
    response.type('jpeg').set('Cache-Control', KEEP_FOR_EVER).send(bytes);
  }

  @EditorsOnly()
  @Post('editor/photos')
  @UseInterceptors(FileInterceptor('file', { limits: UPLOAD_LIMITS }))
  @ApiConsumes('multipart/form-data')
  @ApiCreatedResponse({ type: PhotoDto })
  upload(
    @UploadedFile() file: { buffer: Buffer } | undefined,
    @Body() { attractionId, ...credits }: PhotoUploadDto,
  ): Promise<Photo> {
    if (!file) {
      throw ApiError.malformed('file: Choose a photo.');
    }
    return this.media.upload(file.buffer, attractionId ?? null, credits);
  }
}
