import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Page, StreetPackSummary } from '@trip-planner/rules';
import type { Response } from 'express';
import { Public } from '../common/access';
import { wholePage } from '../common/paging';
import { StreetPackDto, StreetPackListDto } from './dto/map.dto';
import { MapService } from './map.service';

@Public()
@Controller('map/streets')
export class MapController {
  constructor(private readonly packs: MapService) {}

  @Get()
  @ApiOkResponse({ type: StreetPackListDto })
  async list(): Promise<Page<StreetPackSummary>> {
    return wholePage(await this.packs.list());
  }

  @Get(':cityId')
  @ApiOkResponse({ type: StreetPackDto })
  async read(@Param('cityId') cityId: string, @Res() response: Response): Promise<void> {
    (await this.packs.read(cityId)).send(response);
  }
}
