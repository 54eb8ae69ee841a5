import { stopCluster } from './postgres';

export default function stopPostgres() {
  stopCluster(process.env.TEST_POSTGRES_FOLDER!);
}
