import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Booking, Page, User } from '@trip-planner/rules';
import { CurrentUser, SignedIn } from '../common/access';
import { CursorQueryDto } from '../common/paging';
import { IdParam } from '../common/validation';
import { BookingsService } from './bookings.service';
import { BookingDto, BookingPageDto, CreateBookingDto, PaymentDto } from './dto/bookings.dto';

@SignedIn()
@Controller('bookings')
export class BookingsController {
  constructor(private readonly bookings: BookingsService) {}

  @Get()
  @ApiOkResponse({ type: BookingPageDto })
  list(@CurrentUser() user: User, @Query() query: CursorQueryDto): Promise<Page<Booking>> {
    return this.bookings.list(user, query.cursor);
  }

  @Post()
  @ApiCreatedResponse({ type: BookingDto })
  create(@CurrentUser() user: User, @Body() body: CreateBookingDto): Promise<Booking> {
    return this.bookings.create(user, body);
  }

  @Get(':id')
  @ApiOkResponse({ type: BookingDto })
  read(@CurrentUser() user: User, @IdParam() id: string): Promise<Booking> {
    return this.bookings.read(user, id);
  }

  @Post(':id/pay')
  @HttpCode(200)
  @ApiOkResponse({ type: BookingDto })
  pay(
    @CurrentUser() user: User,
    @IdParam() id: string,
    @Body() body: PaymentDto,
  ): Promise<Booking> {
    return this.bookings.pay(user, id, body.card);
  }
}
