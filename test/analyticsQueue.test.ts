import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { AnalyticsQueue } from '@/platform/analytics/AnalyticsQueue';
import { FakeClock } from '@dev/fakes/FakeClock';

import { createMemoryQueueFile } from './createMemoryQueueFile';

// This file is outside src/platform so that it runs in plain Node, where `fetch` is real.
const HOME_VIEW = { name: 'screen_view', screen: 'home' };

let server, endpointUrl, requests, responseStatus, clock, file, queue;

/** With a null `responseStatus`, the server never responds. */
async function handleRequest(request, response) {
  requests.push({ method: request.method, url: request.url, headers: request.headers, body: await readText(request) });
  server.emit('requestRecorded');
  if (responseStatus !== null) {
    response.writeHead(responseStatus).end();
  }
}

function getSentBatches() {
  return requests.map((request) => JSON.parse(request.body).events);
}

function getQueuedEvents() {
  return JSON.parse(file.text ?? '[]').map((entry) => entry.event);
}

function queueHomeViews(eventCount) {
  return Promise.all(Array.from({ length: eventCount }, () => queue.queueEvent(HOME_VIEW)));
}

beforeEach(async () => {
  requests = [];
  responseStatus = 204;
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  endpointUrl = `http://127.0.0.1:${server.address().port}/events`;
  clock = new FakeClock(Date.UTC(2027, 4, 12), 'UTC');
  file = createMemoryQueueFile();
  queue = new AnalyticsQueue({ endpointUrl, clock, file });
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('the body holds the install id and the events, and nothing else', async () => {
  await queue.queueEvent(HOME_VIEW);
  await queue.queueEvent({ name: 'premium_purchased', flow: 'heavy' });

  await queue.sendQueuedEvents('id-1');

  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: '/events',
      headers: { 'content-type': 'application/json' },
      body: '{"installId":"id-1","events":[{"name":"screen_view","screen":"home"},{"name":"premium_purchased"}]}',
    },
  ]);
});

test('a screen outside the closed list is refused', async () => {
  await expect(queue.queueEvent({ name: 'screen_view', screen: 'kickCounter' })).rejects.toThrow('screen');
});

test('accepted events leave the queue', async () => {
  await queue.queueEvent(HOME_VIEW);

  await queue.sendQueuedEvents('id-1');

  expect(file.text).toBeNull();
});

test.each([400, 500])('events stay queued after status %i', async (status) => {
  responseStatus = status;
  await queue.queueEvent(HOME_VIEW);

  await queue.sendQueuedEvents('id-1');

  expect(requests).toHaveLength(1);
  expect(getQueuedEvents()).toEqual([HOME_VIEW]);
});

test.each([
  ['a timeout of 10 seconds', () => clock.advanceTime(10_000)],
  ['a closed connection', () => server.closeAllConnections()],
])('events stay queued after %s', async (_description, interruptRequest) => {
  responseStatus = null;
  server.once('requestRecorded', interruptRequest);
  await queue.queueEvent(HOME_VIEW);

  await queue.sendQueuedEvents('id-1');

  expect(getQueuedEvents()).toEqual([HOME_VIEW]);
});

test('queued events are sent after a restart', async () => {
  await queue.queueEvent(HOME_VIEW);

  await new AnalyticsQueue({ endpointUrl, clock, file }).sendQueuedEvents('id-1');

  expect(getSentBatches()).toEqual([[HOME_VIEW]]);
});

test('a batch holds at most 50 events', async () => {
  await queueHomeViews(120);

  await queue.sendQueuedEvents('id-1');

  expect(getSentBatches().map((events) => events.length)).toEqual([50, 50, 20]);
});

test('the queue drops the oldest event beyond 200', async () => {
  await queue.queueEvent({ name: 'sync_enabled' });

  await queueHomeViews(200);

  expect(getQueuedEvents()).toEqual(Array(200).fill(HOME_VIEW));
});

test('an event just under 7 days old is sent', async () => {
  await queue.queueEvent(HOME_VIEW);
  clock.advanceTime(7 * MILLISECONDS_PER_DAY - 1);

  await queue.sendQueuedEvents('id-1');

  expect(getSentBatches()).toEqual([[HOME_VIEW]]);
});

test('an event 7 days old is dropped unsent', async () => {
  await queue.queueEvent(HOME_VIEW);
  clock.advanceTime(7 * MILLISECONDS_PER_DAY);

  await queue.sendQueuedEvents('id-1');

  expect(requests).toEqual([]);
  expect(file.text).toBeNull();
});

test('clearing the queue during a request stops the remaining batches', async () => {
  await queueHomeViews(120);
  const pendingClear = once(server, 'requestRecorded').then(() => queue.clearQueue());

  await queue.sendQueuedEvents('id-1');
  await pendingClear;

  expect(requests).toHaveLength(1);
  expect(file.text).toBeNull();
});

test('a partly written queue file is replaced', async () => {
  file.text = '[{"event":{"na';

  await queue.queueEvent(HOME_VIEW);

  expect(getQueuedEvents()).toEqual([HOME_VIEW]);
});

test.each([undefined, ''])('nothing is queued when endpointUrl is %p', async (absentUrl) => {
  await new AnalyticsQueue({ endpointUrl: absentUrl, clock, file }).queueEvent(HOME_VIEW);

  expect(file.text).toBeNull();
});
