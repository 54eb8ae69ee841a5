import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { ItinerarySummary, Page } from '@trip-planner/rules';
import { Public } from '../../common/access';
import { ExploreQueryDto, SummaryPageDto } from '../dto/itineraries.dto';
import { ExploreService } from './explore.service';

@Public()
@Controller('explore')
export class ExploreController {
  constructor(private readonly explore: ExploreService) {}

  @Get()
  @ApiOkResponse({ type: SummaryPageDto })
  search(@Query() query: ExploreQueryDto): Promise<Page<ItinerarySummary>> {
    return this.explore.search(query);
  }
}
