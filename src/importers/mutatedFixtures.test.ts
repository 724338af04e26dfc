import fc from 'fast-check';
import { z } from 'zod';

import { cycleAnnotationSchema } from '@/domain/cycle/cycleAnnotation';
import { dayLogSchema } from '@/domain/dayLog/dayLog';
import { CLUE_ARCHIVE_PASSWORD, importContent, readImportFixture } from '@test/importFiles';

const FIXTURE_NAMES = [
  'clue.zip',
  'clue-measurements.json',
  'clue-legacy.cluedata',
  'flo.json',
  'apple-health.xml',
  'drip.csv',
  'day-logs.csv',
  'periods.csv',
];
const JSON_FIXTURE_NAMES = ['clue-measurements.json', 'clue-legacy.cluedata', 'flo.json'];
const RUN_OPTIONS = { seed: 20_270_512, numRuns: 100 };

const outcomeSchema = z.union([
  z.object({ dayLogs: z.array(dayLogSchema).min(1), cycleAnnotations: z.array(cycleAnnotationSchema) }),
  z.object({ reason: z.string() }),
]);

async function expectValidOutcome(content) {
  const outcome = await importContent(content, { password: CLUE_ARCHIVE_PASSWORD });
  expect(outcomeSchema.safeParse(outcome).error).toBeUndefined();
}

function assertValidOutcomes(contentArbitrary) {
  return fc.assert(fc.asyncProperty(contentArbitrary, expectValidOutcome), RUN_OPTIONS);
}

function replaceJsonValue(text, valueIndex, replacement) {
  let visitedCount = 0;
  return JSON.stringify(JSON.parse(text, (_key, value) => (visitedCount++ === valueIndex ? replacement : value)));
}

test.each(FIXTURE_NAMES)('a truncated %s gives valid records or a refusal', async (name) => {
  const bytes = readImportFixture(name);

  await assertValidOutcomes(fc.nat(bytes.length).map((length) => bytes.slice(0, length)));
});

test.each(FIXTURE_NAMES)('%s with changed bytes gives valid records or a refusal', async (name) => {
  const bytes = readImportFixture(name);
  const syntaxByte = fc.constantFrom(...Buffer.from('0189",;\n<>-'));
  const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.oneof(syntaxByte, fc.nat(255))), {
    minLength: 1,
    maxLength: 5,
  });

  await assertValidOutcomes(
    edits.map((list) => list.reduce((result, [index, byte]) => result.with(index, byte), bytes)),
  );
});

test.each(JSON_FIXTURE_NAMES)('%s with one value replaced gives valid records or a refusal', async (name) => {
  const text = new TextDecoder().decode(readImportFixture(name));
  const edit = fc.tuple(fc.nat(text.split(/[,[{]/).length), fc.jsonValue({ maxDepth: 1 }));

  await assertValidOutcomes(edit.map(([index, value]) => replaceJsonValue(text, index, value)));
});
