import {randomUUID} from 'node:crypto';

import {ENTITIES} from '../../App/Database/SyncedRows';
import type {SyncedRecord} from '../../App/Models/SyncRecords';
import {
  createApiClient,
  createAuthorizationHeader,
  type ApiClient,
} from '../../App/Services/ApiClient';
import {pullRecords, pushRecords} from '../../App/Services/SyncApi';
import {decodeRecords, encodeRecord} from '../../App/Sync/WireFormat';
import {buildRecord, TIME_MS} from './Records';
import {startInMemoryServer, startRealServer, type RunningServer} from './Servers';

const PASSWORD = 'correct horse battery';
const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x0d, 0x0a, 0x80]);

type Account = {email: string; token: string; userId: string};

describe.each([
  ['the real server', startRealServer],
  ['the in-memory server', startInMemoryServer],
])('%s', (_name, startServer) => {
  let server: RunningServer;
  let client: ApiClient;
  let account: Account;

  async function createAccount(email = `${randomUUID()}@example.com`): Promise<Account> {
    return {email, ...(await client.post('/auth/register', {email, password: PASSWORD})).data};
  }

  async function pushAndGetResults(...records: SyncedRecord[]) {
    return (await pushRecords(client, account.token, records.map(encodeRecord))).results;
  }

  async function pullPage({
    since = null as string | null,
    limit = 1000,
    token = account.token,
  } = {}) {
    const page = await pullRecords(client, token, {since, limit});
    return {...page, records: decodeRecords(page.records)};
  }

  async function uploadJpeg(): Promise<string> {
    const form = new FormData();
    form.append('file', new Blob([JPEG_BYTES]), 'photo.jpg');
    const headers = createAuthorizationHeader(account.token);
    return (await client.post('/media', form, {headers})).data.remoteKey;
  }

  function downloadFile(remoteKey: string, token = account.token) {
    const headers = createAuthorizationHeader(token);
    return client.get(`/media/${remoteKey}`, {headers, responseType: 'arraybuffer'});
  }

  beforeAll(async () => {
    server = await startServer();
    client = createApiClient(server.url);
    client.defaults.proxy = false;
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    account = await createAccount();
  });

  describe('accounts', () => {
    it('answers a registration with 201, a token and the user id', async () => {
      const email = `${randomUUID()}@example.com`;

      expect(await client.post('/auth/register', {email, password: PASSWORD})).toMatchObject({
        status: 201,
        data: {token: expect.any(String), userId: expect.any(String)},
      });
    });

    it('answers 409 for an address that is taken', async () => {
      await expect(createAccount(account.email.toUpperCase())).rejects.toMatchObject({status: 409});
    });

    it('signs in whatever the case of the address and the spaces around it', async () => {
      const email = ` ${account.email.toUpperCase()} `;

      const {data} = await client.post('/auth/login', {email, password: PASSWORD});

      expect(data.userId).toBe(account.userId);
    });

    it.each([
      ['password', {password: 'wrong password'}],
      ['address', {email: 'unknown@example.com'}],
    ])('answers 401 for a wrong %s', async (_field, wrongField) => {
      const credentials = {email: account.email, password: PASSWORD, ...wrongField};

      await expect(client.post('/auth/login', credentials)).rejects.toMatchObject({status: 401});
    });

    it.each([
      ['push', () => pushAndGetResults()],
      ['pull', () => pullPage()],
      ['upload', () => uploadJpeg()],
      ['download', () => downloadFile('a'.repeat(64))],
    ])('answers a %s with 401 for an invalid token', async (_route, sendRequest) => {
      account.token = 'invalid';

      await expect(sendRequest()).rejects.toMatchObject({status: 401});
    });
  });

  describe('push', () => {
    it.each(ENTITIES)('stores a %s so that a pull returns it unchanged', async entity => {
      const record = buildRecord(entity, {id: account.userId});

      expect(await pushAndGetResults(record)).toMatchObject([{id: record.id, status: 'applied'}]);
      expect((await pullPage()).records).toEqual([record]);
    });

    it('answers an empty push with its time', async () => {
      const {serverTime} = await pushRecords(client, account.token, []);

      expect(Math.abs(Date.parse(serverTime) - Date.now())).toBeLessThan(60_000);
    });

    it('replaces a record with a later version', async () => {
      const record = buildRecord('tap');
      const laterVersion = {...record, label: 'B', deleted: true, updatedAt: TIME_MS + 1};
      await pushAndGetResults(record);

      await pushAndGetResults(laterVersion);

      expect((await pullPage()).records).toEqual([laterVersion]);
    });

    it.each([0, -1])('answers stale for a version that is %d ms later', async differenceMs => {
      const record = buildRecord('tap');
      await pushAndGetResults(record);

      const results = await pushAndGetResults({
        ...record,
        label: 'B',
        updatedAt: TIME_MS + differenceMs,
      });

      expect(results).toMatchObject([{status: 'stale', record: encodeRecord(record)}]);
    });

    it('changes only the deletion of a stored run', async () => {
      const run = buildRecord('run');
      const deletion = {deleted: true, updatedAt: TIME_MS + 1};
      await pushAndGetResults(run);

      await pushAndGetResults({...run, ...deletion, result: 'passed', failReason: null});

      expect((await pullPage()).records).toEqual([{...run, ...deletion}]);
    });

    it('rejects only the record that is too far ahead', async () => {
      const aheadRecord = buildRecord('tap', {updatedAt: Date.now() + 10 * 60_000});

      expect(await pushAndGetResults(aheadRecord, buildRecord('tap'))).toMatchObject([
        {status: 'rejected', errorCode: 'clockSkew'},
        {status: 'applied'},
      ]);
    });

    it('rejects only the record that is invalid', async () => {
      const valid = encodeRecord(buildRecord('tap'));
      const invalid = {...valid, id: randomUUID(), updatedAt: 'yesterday'};

      expect((await pushRecords(client, account.token, [invalid, valid])).results).toMatchObject([
        {status: 'rejected', errorCode: 'invalidRecord'},
        {status: 'applied'},
      ]);
    });
  });

  describe('pull', () => {
    it('returns pages in the order of the push', async () => {
      const records = [buildRecord('run'), buildRecord('tap'), buildRecord('project')];
      await pushAndGetResults(...records);

      const firstPage = await pullPage({limit: 2});
      const secondPage = await pullPage({limit: 2, since: firstPage.nextCursor});

      expect([...firstPage.records, ...secondPage.records]).toEqual(records);
      expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    });

    it('returns a record that arrives late with an early updatedAt', async () => {
      await pushAndGetResults(buildRecord('tap'));
      const {nextCursor} = await pullPage();
      const lateRecord = buildRecord('tap', {updatedAt: TIME_MS - 86_400_000});

      await pushAndGetResults(lateRecord);

      expect((await pullPage({since: nextCursor})).records).toEqual([lateRecord]);
    });

    it("returns none of another account's records", async () => {
      await pushAndGetResults(buildRecord('tap'));

      expect((await pullPage(await createAccount())).records).toEqual([]);
    });
  });

  describe('media', () => {
    it('returns the uploaded bytes', async () => {
      expect((await downloadFile(await uploadJpeg())).data).toEqual(JPEG_BYTES);
    });

    it('gives the same bytes the same key', async () => {
      expect(await uploadJpeg()).toBe(await uploadJpeg());
    });

    it("answers 404 for another account's key", async () => {
      const {token} = await createAccount();

      await expect(downloadFile(await uploadJpeg(), token)).rejects.toMatchObject({status: 404});
    });
  });
});
