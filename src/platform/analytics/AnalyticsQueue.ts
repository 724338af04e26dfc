import { z } from 'zod';

import { instantSchema } from '@/domain/dates/instant';
import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { type AnalyticsEvent, analyticsEventSchema } from '@/domain/privacy/analyticsEvent';
import type { Analytics } from '@/services/Analytics';
import type { Clock } from '@/services/Clock';
import { createTaskQueue } from '@/storage/createTaskQueue';

import { postAnalyticsBatch } from './postAnalyticsBatch';

const MAXIMUM_EVENT_COUNT = 200;
const EVENTS_PER_BATCH = 50;
const MAXIMUM_EVENT_AGE_MILLISECONDS = 7 * MILLISECONDS_PER_DAY;
const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

const entriesSchema = z.array(z.object({ event: analyticsEventSchema, queuedAt: instantSchema }));

type QueueEntries = z.infer<typeof entriesSchema>;

export interface QueueFile {
  /** Null when the file is absent. */
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
  deleteFile(): Promise<void>;
}

type AnalyticsQueueDependencies = { endpointUrl: string | undefined; clock: Clock; file: QueueFile };

/** File writes are not atomic, so an interrupted one leaves invalid `text`. Its events are discarded. */
function parseEntries(text: string): QueueEntries {
  try {
    return entriesSchema.parse(JSON.parse(text));
  } catch {
    return [];
  }
}

export class AnalyticsQueue implements Analytics {
  readonly hasEndpoint: boolean;
  private readonly enqueueTask = createTaskQueue();
  /** One for each `sendQueuedEvents` call that is running or waiting. */
  private readonly abortControllers = new Set<AbortController>();

  constructor(private readonly dependencies: AnalyticsQueueDependencies) {
    this.hasEndpoint = Boolean(dependencies.endpointUrl);
  }

  async queueEvent(event: AnalyticsEvent): Promise<void> {
    if (this.hasEndpoint) {
      const entry = { event: analyticsEventSchema.parse(event), queuedAt: this.dependencies.clock.getNow() };
      await this.enqueueTask(async () => this.writeEntries([...(await this.readEntries()), entry]));
    }
  }

  async sendQueuedEvents(installId: string): Promise<void> {
    const { endpointUrl } = this.dependencies;
    if (!endpointUrl) {
      return;
    }
    const abortController = new AbortController();
    this.abortControllers.add(abortController);
    try {
      await this.enqueueTask(() => this.sendBatches(endpointUrl, installId, abortController));
    } finally {
      this.abortControllers.delete(abortController);
    }
  }

  clearQueue(): Promise<void> {
    this.abortControllers.forEach((abortController) => abortController.abort());
    return this.enqueueTask(() => this.dependencies.file.deleteFile());
  }

  private async sendBatches(endpointUrl: string, installId: string, abortController: AbortController): Promise<void> {
    const { clock } = this.dependencies;
    let entries = await this.readEntries();
    while (entries.length > 0 && !abortController.signal.aborted) {
      const events = entries.slice(0, EVENTS_PER_BATCH).map((entry) => entry.event);
      const cancelTimeout = clock.setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MILLISECONDS);
      const { status } = await postAnalyticsBatch(endpointUrl, { installId, events }, abortController.signal);
      cancelTimeout();
      if (status !== 'accepted') {
        break;
      }
      entries = entries.slice(EVENTS_PER_BATCH);
    }
    await this.writeEntries(entries);
  }

  /** Omits expired entries. The age is negative after the clock was set back. */
  private async readEntries(): Promise<QueueEntries> {
    const { file, clock } = this.dependencies;
    const entries = parseEntries((await file.readText()) ?? '[]');
    return entries.filter((entry) => Math.abs(clock.getNow() - entry.queuedAt) < MAXIMUM_EVENT_AGE_MILLISECONDS);
  }

  private writeEntries(entries: QueueEntries): Promise<void> {
    const { file } = this.dependencies;
    return entries.length === 0
      ? file.deleteFile()
      : file.writeText(JSON.stringify(entries.slice(-MAXIMUM_EVENT_COUNT)));
  }
}
