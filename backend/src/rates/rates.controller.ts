import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { RateTable } from '@trip-planner/rules';
import { Public } from '../common/access';
import { RateTableDto } from './dto/rates.dto';
import { RatesService } from './rates.service';

@Public()
@Controller('rates')
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Get()
  @ApiOkResponse({ type: RateTableDto })
  read(): Promise<RateTable> {
    return this.rates.current();
  }
}
