import { globSync, readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'];
const MAXIMUM_BUNDLE_BYTES = 9_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks|scripts)\//;
const APP_SOURCE = '/src/app/App.tsx';

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  if (bundlePath === undefined) {
    throw new Error(`dist has no Hermes bundle for platform ${platform}`);
  }
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  // Without this check, a change in the source map's path format would make FORBIDDEN_SOURCE_PATTERN match nothing.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`the source map of ${bundlePath} must list ${APP_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} must contain no development code; found ${forbiddenSources.join(', ')}`);
  }
  const sizeBytes = statSync(bundlePath).size;
  if (sizeBytes > MAXIMUM_BUNDLE_BYTES) {
    throw new RangeError(`${bundlePath} must be at most ${MAXIMUM_BUNDLE_BYTES} bytes; it has ${sizeBytes}`);
  }
  console.log(`${platform}: ${sources.length} modules, ${sizeBytes} bytes, no development code`);
}

PLATFORMS.forEach(checkBundle);
