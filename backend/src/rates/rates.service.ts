import { Injectable } from '@nestjs/common';
import type { RateTable } from '@trip-planner/rules';
import { readBundledRates } from './bundledRates';

@Injectable()
export class RatesService {
  private readonly bundled = readBundledRates();

  async current(): Promise<RateTable> {
    return this.bundled;
  }
}
