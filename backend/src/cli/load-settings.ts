import { ConfigModule } from '@nestjs/config';
import { Settings } from '../common/settings';

/** The environment, with a `.env` in the working folder filling in what it leaves unset. */
export async function loadSettings(): Promise<Settings> {
  await ConfigModule.forRoot();
  return new Settings(process.env);
}
