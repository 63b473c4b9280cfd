import { createEmptyRecords, createStore } from '../../src/storage';
import { createMemoryStorage } from '../support/memoryStorage';

test('a commit survives a relaunch', async () => {
  const storage = createMemoryStorage();
  const store = createStore(storage);
  await store.load();
  await store.replaceRecords(createEmptyRecords());
  const skip = { id: 'skip', at: '2027-01-05T10:00:00.000Z', day: '2027-01-05', time: '10:00' };
  await store.commit(() => ({ set: { seenNotices: ['withdrawal'] }, put: { skips: [skip] } }));

  const relaunched = createStore(storage);
  await relaunched.load();

  expect(relaunched.getState()).toEqual(store.getState());
});
