import { Module } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Database } from '../database/database';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { SessionStrategy } from './session.strategy';
import { SessionsService } from './sessions.service';
import { SigningKey } from './signing-key';

@Module({
  controllers: [AuthController],
  providers: [
    { provide: SigningKey, inject: [Database], useFactory: SigningKey.load },
    {
      provide: JwtService,
      inject: [SigningKey],
      useFactory: ({ secret }: SigningKey) => new JwtService({ secretOrKeyProvider: () => secret }),
    },
    AuthService,
    SessionsService,
    SessionStrategy,
  ],
  exports: [SessionsService, SessionStrategy],
})
export class AuthModule {}
