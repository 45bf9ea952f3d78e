import {createApiClient, type ApiClient} from '../../App/Services/ApiClient';
import {startInMemoryServer, type RunningServer} from './Servers';

let server: RunningServer;
let client: ApiClient;

beforeEach(async () => {
  server = await startInMemoryServer();
  client = createApiClient(server.url);
  client.defaults.proxy = false;
});
afterEach(() => server.stop());

it.each([
  [{forcedStatus: 503}, 503],
  [{isOffline: true}, null],
])('with the switch %j, a request fails with status %s', async (switches, status) => {
  await client.post('/dev/switches', switches);

  await expect(client.get('/sync/pull')).rejects.toMatchObject({status});
});

it('with the switch delayMs, a request outlasts a shorter timeout', async () => {
  await client.post('/dev/switches', {delayMs: 500});

  await expect(client.get('/sync/pull', {timeout: 50})).rejects.toMatchObject({status: null});
});
