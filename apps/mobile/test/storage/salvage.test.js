import { addFirstPlan } from '../../src/actions/onboarding';
import { createBackup, parseBackup, salvageRecords } from '../../src/storage';
import storageFixture from '../fixtures/storageVersion1.json';
import {
  createFixtureStorage,
  createMemoryPhotos,
  DECEMBER_KEY,
  FIXTURE_RECORDS,
  listLogIds,
  PROFILE_KEY,
} from './helpers';

const TRUNCATED_MONTH = storageFixture[DECEMBER_KEY].slice(0, 300);

test('a truncated month loses only its own events', async () => {
  const { records } = await salvageRecords(
    createFixtureStorage({ [DECEMBER_KEY]: TRUNCATED_MONTH })
  );

  expect(records.plan).toEqual(FIXTURE_RECORDS.plan);
  expect(listLogIds(records)).toEqual(['log-3']);
});

test('the raw text of a damaged key is preserved', async () => {
  const storage = createFixtureStorage({ [DECEMBER_KEY]: TRUNCATED_MONTH });

  expect((await salvageRecords(storage)).damagedValues).toEqual({
    [DECEMBER_KEY]: TRUNCATED_MONTH,
  });
});

test('an invalid log is the only record dropped', async () => {
  const month = storageFixture[DECEMBER_KEY].replace('"portion":2', '"portion":"2"');

  const { records } = await salvageRecords(createFixtureStorage({ [DECEMBER_KEY]: month }));

  expect(listLogIds(records)).toEqual(['log-1', 'log-3']);
});

test('invalid settings fall back to the defaults and the plan is kept', async () => {
  const profile = storageFixture[PROFILE_KEY].replace('"22:30"', '"late"');

  const { records } = await salvageRecords(createFixtureStorage({ [PROFILE_KEY]: profile }));

  expect(records).toMatchObject({ plan: FIXTURE_RECORDS.plan, settings: { bedtime: '23:00' } });
});

test('without a readable pointer the newest complete generation is used', async () => {
  const storage = createFixtureStorage({
    'dwindle:pointer': '{"vers',
    'dwindle:g4:events:2026-12': storageFixture[DECEMBER_KEY],
  });

  expect((await salvageRecords(storage)).records).toEqual(FIXTURE_RECORDS);
});

test('data of a newer format keeps its version and its unknown fields', async () => {
  const storage = createFixtureStorage({
    'dwindle:pointer': '{"version":2,"generation":3}',
    [PROFILE_KEY]: storageFixture[PROFILE_KEY].replace('{', '{"friends":["a"],'),
  });

  expect(await salvageRecords(storage)).toMatchObject({ version: 2, records: { friends: ['a'] } });
});

test('logs salvaged without a profile make a backup that restores', async () => {
  const contents = await salvageRecords(createFixtureStorage({ [PROFILE_KEY]: '' }));
  const exportedAt = '2027-01-06T10:00:00.000Z';

  const text = await createBackup({ ...contents, exportedAt }, createMemoryPhotos());

  expect(listLogIds(parseBackup(text).records)).toEqual(['log-1', 'log-2', 'log-3']);
});

test('a plan set up over salvaged logs starts on the day of the first log', async () => {
  const { records } = await salvageRecords(createFixtureStorage({ [PROFILE_KEY]: '' }));
  const answers = { ...FIXTURE_RECORDS.plan, cansPerDay: 2, drink: FIXTURE_RECORDS.drinks[0] };

  const { plan } = addFirstPlan(records, { id: 'plan-new', startDate: '2027-01-06', answers });

  expect(plan.startDate).toBe('2026-12-10');
});

test('a salvage rejects when no key is readable', async () => {
  const storage = createFixtureStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

  await expect(salvageRecords(storage)).rejects.toMatchObject({ code: 'unavailable' });
});
