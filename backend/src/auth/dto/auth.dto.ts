import { refreshSchema, sessionSchema, signInSchema, signUpSchema } from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class SignUpDto extends createZodDto(signUpSchema) {}
export class SignInDto extends createZodDto(signInSchema) {}
export class RefreshDto extends createZodDto(refreshSchema) {}
export class SessionDto extends createZodDto(sessionSchema) {}
