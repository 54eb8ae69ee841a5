import { startCluster } from './postgres';

export default async function startPostgres() {
  const { folder, url } = await startCluster();
  process.env.TEST_POSTGRES_FOLDER = folder;
  process.env.TEST_POSTGRES_URL = url;
}
