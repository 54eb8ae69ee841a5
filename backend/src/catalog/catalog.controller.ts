import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { AttractionDetail } from '@trip-planner/rules';
import type { Response } from 'express';
import { Public } from '../common/access';
import { ApiError } from '../common/api-error';
import { wholePage } from '../common/paging';
import { PreparedJson } from '../common/prepared-json';
import { CatalogService } from './catalog.service';
import {
  AttractionDetailDto,
  AttractionPageDto,
  AttractionQueryDto,
  CityPageDto,
  CountryPageDto,
} from './dto/catalog.dto';
import type { CatalogSnapshot } from './snapshot';

@Public()
@Controller()
export class CatalogController {
  private readonly prepared = new WeakMap<CatalogSnapshot, Map<string, PreparedJson>>();

  constructor(private readonly catalogs: CatalogService) {}

  @Get('countries')
  @ApiOkResponse({ type: CountryPageDto })
  countries(@Res() response: Response): Promise<void> {
    return this.sendList(response, 'countries', ({ countries }) => countries);
  }

  @Get('cities')
  @ApiOkResponse({ type: CityPageDto })
  cities(@Res() response: Response): Promise<void> {
    return this.sendList(response, 'cities', ({ cities }) => cities);
  }

  @Get('cities/:id/attractions')
  @ApiOkResponse({ type: AttractionPageDto })
  cityAttractions(@Param('id') id: string, @Res() response: Response): Promise<void> {
    return this.sendList(response, `cities/${id}`, ({ catalog, attractions }) => {
      if (!catalog.city(id)) {
        throw ApiError.notFound('There is no such city.');
      }
      return attractions.filter(({ cityId }) => cityId === id);
    });
  }

  @Get('attractions/:id')
  @ApiOkResponse({ type: AttractionDetailDto })
  attraction(
    @Param('id') id: string,
    @Query() query: AttractionQueryDto,
  ): Promise<AttractionDetail> {
    return this.catalogs.attraction(id, query.date);
  }

  private async sendList(
    response: Response,
    key: string,
    itemsOf: (snapshot: CatalogSnapshot) => readonly unknown[],
  ): Promise<void> {
    const snapshot = await this.catalogs.current();
    const lists = this.prepared.get(snapshot) ?? new Map<string, PreparedJson>();
    const list = lists.get(key) ?? new PreparedJson(wholePage([...itemsOf(snapshot)]));
    this.prepared.set(snapshot, lists.set(key, list));
    list.send(response);
  }
}
