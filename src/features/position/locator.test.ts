import { createFakePosition } from '@test/support/phone/fakePosition';
import { Locator } from './locator';

const CORK = { lat: 51.9, lng: -8.47, accuracyMetres: 30 };
const passTime = jest.advanceTimersByTimeAsync;
let source;
let locator;

beforeEach(() => {
  jest.useFakeTimers();
  source = createFakePosition();
  locator = new Locator(source);
});

test.each([
  [0, ['balanced']],
  [2900, ['balanced']],
  [3000, ['balanced', 'high']],
  [59_000, ['balanced', 'high']],
  [60_000, []],
])('after %d ms without a fix, the watches are %j', async (milliseconds, watches) => {
  locator.locate();

  await passTime(milliseconds);

  expect(source.watching()).toEqual(watches);
});

test('network or Wi-Fi alone gives a fix', async () => {
  const outcome = locator.locate();
  await passTime(500);

  source.send(CORK);

  expect(await outcome).toEqual({ status: 'found', fix: CORK });
});

test('a fix stops every watch, and no more start', async () => {
  locator.locate();
  await passTime(500);

  source.send(CORK);
  await passTime(5000);

  expect(source.watching()).toEqual([]);
});

test('high accuracy does not wait when the phone says that it has only GPS', async () => {
  source.access.mockResolvedValue('gpsOnly');

  locator.locate();
  await passTime(0);

  expect(source.watching()).toContain('high');
});

test('a precise search starts at high accuracy', async () => {
  locator.locate('precise');
  await passTime(0);

  expect(source.watching()).toEqual(['high']);
});

test('a watch that starts only after the search has stopped is removed', async () => {
  const stopWatch = jest.fn();
  source.watch.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 1000, stopWatch)),
  );
  locator.locate();
  await passTime(500);

  locator.stop();
  await passTime(500);

  expect(stopWatch).toHaveBeenCalledTimes(1);
});

test('GPS is still tried when the balanced watch cannot start', async () => {
  source.watch.mockRejectedValueOnce(new Error('No provider'));

  locator.locate();
  await passTime(3000);

  expect(source.watching()).toEqual(['high']);
});

test('a second search replaces the first one’s watches', async () => {
  locator.locate();
  await passTime(4000);

  locator.locate();
  await passTime(0);

  expect(source.watching()).toEqual(['balanced']);
});

test('only a fix from the last five minutes counts as recent', async () => {
  locator.locate();
  await passTime(0);

  expect(source.lastFix).toHaveBeenCalledWith(300_000);
});

test('resuming never asks for permission again', async () => {
  source.access.mockResolvedValue('denied');
  await locator.locate();

  locator.resume();

  expect(source.access).toHaveBeenLastCalledWith({ mayAsk: false });
});

test("a search outlasts Android's permission dialog, which pauses the app", async () => {
  const outcome = locator.locate();
  locator.stop();
  locator.resume();
  await passTime(500);

  source.send(CORK);

  expect(await outcome).toMatchObject({ status: 'found' });
});

test('a precise search is still precise after that dialog', async () => {
  locator.locate('precise');
  locator.stop();
  locator.resume();

  await passTime(0);

  expect(source.watching()).toEqual(['high']);
});

test("a precise search waits past a mast's fix for a closer one", async () => {
  const outcome = locator.locate('precise');
  await passTime(500);

  source.send({ ...CORK, accuracyMetres: 2000 });
  source.send(CORK);

  expect(await outcome).toEqual({ status: 'found', fix: CORK });
});
