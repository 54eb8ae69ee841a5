import 'reflect-metadata';

jest.setTimeout(60_000);

// The same algorithm at its lowest cost. Servers that run as processes still hash at the full one.
jest.mock('bcrypt', () => {
  const bcrypt = jest.requireActual('bcrypt');
  return { ...bcrypt, hash: (password: string) => bcrypt.hash(password, 4) };
});
