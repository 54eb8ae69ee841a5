import { passwordChangeSchema, profileChangeSchema, userSchema } from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class UserDto extends createZodDto(userSchema) {}
export class ProfileChangeDto extends createZodDto(profileChangeSchema) {}
export class PasswordChangeDto extends createZodDto(passwordChangeSchema) {}
