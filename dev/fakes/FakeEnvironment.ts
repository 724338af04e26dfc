import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeClock } from './FakeClock';
import type { FakeDisk } from './FakeDisk';
import type { FakeFileSystem } from './FakeFileSystem';

/** The simulated device that the fakes share. */
export type FakeEnvironment = {
  clock: FakeClock;
  appLifecycle: FakeAppLifecycle;
  disk: FakeDisk;
  fileSystem: FakeFileSystem;
};
