import { Controller, Get, Redirect } from '@nestjs/common';
import { ApiExcludeEndpoint } from '@nestjs/swagger';
import { Public } from '../common/access';
import { Database } from '../database/database';
import { readFact } from '../database/facts';

@Public()
@Controller()
export class SiteController {
  constructor(private readonly db: Database) {}

  @Get()
  @Redirect('/app/')
  @ApiExcludeEndpoint()
  openApp(): void {}

  @Get('health')
  async health(): Promise<{ status: 'ok' }> {
    await readFact(this.db, 'format');
    return { status: 'ok' };
  }
}
