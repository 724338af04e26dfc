import { readFileSync } from 'node:fs';

import type { ForecastScore } from '@/domain/trackRecord/replayForecast';

import { evaluateCalendarForecast, evaluateOvulationForecast } from './forecast/evaluateHistories';
import { parseCycleTable, type StudyCycle } from './forecast/parseCycleTable';

const PERIOD_NUMBERS = [1, 3, 6];
const ESTABLISHED_CYCLE_COUNT = 3;

function printRow(title: string, cells: readonly string[]): void {
  console.log(title.padEnd(36) + cells.map((cell) => cell.padStart(13)).join(''));
}

function printScore(title: string, score: ForecastScore | null): void {
  if (!score) {
    printRow(title, ['0', '-', '-', '-']);
    return;
  }
  printRow(title, [
    String(score.forecastCount),
    `${score.meanErrorDays.toFixed(2)} days`,
    `${((100 * score.insideMarginCount) / score.forecastCount).toFixed(1)}%`,
    `${score.meanMarginDays.toFixed(2)} days`,
  ]);
}

function printTable(title: string, histories: readonly StudyCycle[][], minimumPriorCount: number): void {
  console.log();
  printRow(title, ['Forecasts', 'Mean error', 'Coverage', 'Mean margin']);
  for (const periodNumber of PERIOD_NUMBERS) {
    const { app, fixedLength, minimumMargin } = evaluateCalendarForecast(histories, periodNumber, minimumPriorCount);
    printScore(`n = ${periodNumber}  App`, app);
    printScore('       Fixed 28 days', fixedLength);
    printScore('       Minimum margin alone', minimumMargin);
  }
  const { ovulation, calendar } = evaluateOvulationForecast(histories, minimumPriorCount);
  printScore('n = 1  Once ovulation is known', ovulation);
  printScore('       Calendar on the same cycles', calendar);
}

function readHistories(filePath: string): StudyCycle[][] {
  try {
    return parseCycleTable(readFileSync(filePath, 'utf8'));
  } catch (error) {
    console.error(`${filePath}: ${(error as Error).message}`);
    process.exit(1);
  }
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run forecast:evaluate -- FILE.csv');
  process.exit(2);
}

const histories = readHistories(filePath);
console.log(`Participants: ${histories.length}. Cycles: ${histories.flat().length}.`);
printTable('From the first logged period', histories, 0);
printTable(`After ${ESTABLISHED_CYCLE_COUNT} logged cycles`, histories, ESTABLISHED_CYCLE_COUNT);
