import { FakeAuthApi } from '../../testing/FakeAuthApi';
import { settle } from '../../testing/memoryDevice';
import { sampleTraveller } from '../../testing/samples';
import { TestPhone } from '../../testing/TestPhone';

const TRAVELLER = sampleTraveller('first');

async function withExpiredToken() {
  const phone = new TestPhone();
  const auth = new FakeAuthApi(phone.server.accounts);
  const app = await phone.launch({ auth });
  await app.signUp(TRAVELLER);
  phone.server.accounts.expireTokens();
  return { phone, auth, app };
}

it('shares one refresh among all calls that got a 401', async () => {
  const { auth, app } = await withExpiredToken();
  const replies = await Promise.all([1, 2, 3].map(() => app.http.get('/me')));
  expect(replies.map(reply => reply.status)).toEqual([200, 200, 200]);
  expect(auth.calls).toEqual(['signUp', 'refresh']);
});

it('takes a refresh that times out for being offline', async () => {
  const { auth, app } = await withExpiredToken();
  auth.outcome = 'timeout';
  await expect(app.http.get('/me')).rejects.toMatchObject({ status: null });
  expect(app.session.expired).toBe(false);

  auth.outcome = 'success';
  await expect(app.http.get('/me')).resolves.toMatchObject({ status: 200 });
});

it('keeps the account and its queue through a refused refresh and a restart', async () => {
  const { phone, auth, app } = await withExpiredToken();
  auth.outcome = '401';
  const id = await phone.saveNewTrip(app);

  const restarted = await phone.launch();
  expect(restarted.session).toMatchObject({ expired: true, user: { email: TRAVELLER.email } });
  expect(restarted.drafts.get(id).status).toBe('waiting');

  await restarted.signIn(TRAVELLER);
  await settle();
  expect(restarted.drafts.get(id).status).toBe('saved');
});

it('does not hand an ended session’s queue to the next account, as it would a guest’s', async () => {
  const { phone, auth, app } = await withExpiredToken();
  auth.outcome = '401';
  await phone.saveNewTrip(app);
  auth.outcome = 'success';
  await app.signUp(sampleTraveller('second'));
  await settle();
  expect(app.drafts.list()).toEqual([]);
  expect(phone.server.itineraries.rows.size).toBe(0);
});

it('does not report a private trip as missing because the session ended', async () => {
  const { phone, app } = await withExpiredToken();
  const id = await phone.saveNewTrip(app);
  phone.server.accounts.endSessions(app.session.accountId);
  await expect(app.http.get(`/itineraries/${id}`)).rejects.toMatchObject({ status: 401 });
});

it('refreshes with the token that another tab left in the keystore', async () => {
  const { phone, app } = await withExpiredToken();
  const otherTab = await phone.launch();
  for (let turn = 0; turn < 2; turn++) {
    await otherTab.http.get('/me');
    phone.server.accounts.expireTokens();
  }
  await expect(app.http.get('/me')).resolves.toMatchObject({ status: 200 });
});

it('drops a reply that arrives after its account signed out', async () => {
  const { phone } = await withExpiredToken();
  const app = await phone.launch();
  phone.server.routes['GET /me'] = () => ({ signedOut: Boolean(app.signOut()) });
  await expect(app.http.get('/me')).rejects.toMatchObject({ code: 'account_changed' });
});

it('keeps tokens in the keystore alone', async () => {
  const { phone, app } = await withExpiredToken();
  await phone.saveNewTrip(app);
  expect(phone.keystore.secret).toContain(app.session.token);
  expect(JSON.stringify([...phone.storage.entries])).not.toContain(app.session.token);
});
