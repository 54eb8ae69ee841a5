import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { HotelList, User } from '@trip-planner/rules';
import { CurrentUser, GuestsToo } from '../common/access';
import { HotelListDto, HotelQueryDto } from './dto/hotels.dto';
import { HotelsService } from './hotels.service';

@Controller('hotels')
export class HotelsController {
  constructor(private readonly hotels: HotelsService) {}

  @Get()
  @GuestsToo()
  @ApiOkResponse({ type: HotelListDto })
  list(@CurrentUser() user: User | undefined, @Query() query: HotelQueryDto): Promise<HotelList> {
    return this.hotels.suggest(user, query);
  }
}
