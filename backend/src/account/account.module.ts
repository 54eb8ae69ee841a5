import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { RatesModule } from '../rates/rates.module';
import { AccountController } from './account.controller';
import { AccountService } from './account.service';

@Module({
  imports: [AuthModule, RatesModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
