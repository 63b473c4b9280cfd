import { createWatch } from '../../src/services/watch';
import { createWidgets } from '../../src/services/widgets';
import { createExampleTimelines } from '../support/exampleRecords';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: () => null,
}));

test('a build without the widgets accepts timelines', async () => {
  await expect(createWidgets().publishTimelines(createExampleTimelines())).resolves.toBeUndefined();
});

test('a build without the watch accepts a state', () => {
  expect(() => createWatch().sendState('{}')).not.toThrow();
});

test('a build without the watch accepts a subscription', () => {
  const unsubscribe = createWatch().subscribe(jest.fn());
  expect(unsubscribe).not.toThrow();
});
