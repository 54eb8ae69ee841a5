import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import type { Preference, User } from '@trip-planner/rules';
import { CurrentUser, GuestsToo } from '../common/access';
import { PreferenceDto, PreferenceRequestDto } from './dto/preferences.dto';
import { PreferencesService } from './preferences.service';

@GuestsToo()
@Controller('preferences')
export class PreferencesController {
  constructor(private readonly preferences: PreferencesService) {}

  @Post()
  @ApiCreatedResponse({ type: PreferenceDto })
  create(
    @CurrentUser() user: User | undefined,
    @Body() body: PreferenceRequestDto,
  ): Promise<Preference> {
    return this.preferences.create(body, user?.id ?? null);
  }
}
