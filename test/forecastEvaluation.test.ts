import { evaluateCalendarForecast, evaluateOvulationForecast } from '../scripts/forecast/evaluateHistories';
import { parseCycleTable } from '../scripts/forecast/parseCycleTable';

const HEADER = 'participant,cycle_number,cycle_length,ovulation_day';

function parseRows(...rows) {
  return parseCycleTable([HEADER, ...rows].join('\n'));
}

describe('parseCycleTable', () => {
  test.each([
    ['a plain file', `${HEADER}\n1,1,29,15\n1,2,30,\n`],
    ['rows out of order', `${HEADER}\n1,2,30,\n1,1,29,15\n`],
    ['semicolons and CRLF', `${HEADER.replaceAll(',', ';')}\r\n1;1;29;15\r\n1;2;30;\r\n`],
    ['mixed line endings', `${HEADER}\r\n1,1,29,15\n1,2,30,\r\n`],
    ['full-width digits', `${HEADER}\n１,1,２９,15\n1,2,30,\n`],
    ['a byte order mark', `\uFEFF${HEADER}\n1,1,29,15\n1,2,30,\n`],
    ['a title above the header', `Cycles,,,\n\n${HEADER}\n1,1,29,15\n1,2,30,\n`],
    ['reordered, capitalized columns', 'Cycle Length,Participant,Cycle Number,Ovulation Day\n29,1,1,15\n30,1,2,'],
    ['decimal zeros and NA', `${HEADER}\n1,1,29.0,15.0\n1,2,30.0,NA\n`],
  ])('reads %s', (_, csvText) => {
    expect(parseCycleTable(csvText)).toEqual([
      [
        { cycleNumber: 1, lengthDays: 29, ovulationDay: 15 },
        { cycleNumber: 2, lengthDays: 30, ovulationDay: null },
      ],
    ]);
  });

  test.each([
    [['1,1,long,'], 'cycle_length must be a positive integer; received "long"'],
    [['1,1,28.5,'], 'cycle_length must be a positive integer; received "28.5"'],
    [['1,1,0,'], 'cycle_length must be a positive integer; received "0"'],
    [['1,1,28,29'], 'ovulation_day must be at most cycle_length; received 29'],
    [[',1,28,'], 'participant must not be empty'],
    [['1,1,28,5,14'], 'a row must have at most 4 fields; received 5'],
    [['1,1,28,', '1,1,29,'], 'cycle_number must be unique; participant 1 repeats 1'],
    [[], 'the file must have at least 1 row below its header'],
  ])('rejects the rows %j', (rows, message) => {
    expect(() => parseRows(...rows)).toThrow(message);
  });

  test('rejects a file without the required columns', () => {
    expect(() => parseCycleTable('date,flow\n2027-03-01,heavy')).toThrow('participant, cycle_number, cycle_length');
  });
});

describe('evaluateCalendarForecast', () => {
  const histories = parseRows('1,1,31,', '1,2,31,', '1,3,31,');

  test('the app predicts 28 days until it has 2 cycles', () => {
    expect(evaluateCalendarForecast(histories, 1, 0).app.meanErrorDays).toBe(2);
  });

  test('the fixed baseline always predicts 28 days', () => {
    expect(evaluateCalendarForecast(histories, 1, 0).fixedLength.meanErrorDays).toBe(3);
  });

  test('the minimum margin is scored on the same dates', () => {
    const { minimumMargin } = evaluateCalendarForecast(histories, 1, 0);
    expect(minimumMargin).toEqual({ forecastCount: 3, insideMarginCount: 1, meanErrorDays: 2, meanMarginDays: 1 });
  });

  test('the error of a later period accumulates', () => {
    expect(evaluateCalendarForecast(histories, 3, 0).app.meanErrorDays).toBe(9);
  });

  test('a forecast across a missing cycle is not scored', () => {
    expect(evaluateCalendarForecast(parseRows('1,1,31,', '1,2,31,', '1,4,31,'), 3, 0).app).toBeNull();
  });
});

describe('evaluateOvulationForecast', () => {
  test('ovulation on day 15 predicts a 28-day cycle', () => {
    expect(evaluateOvulationForecast(parseRows('1,1,28,15'), 0).ovulation.meanErrorDays).toBe(0);
  });

  test('one earlier 10-day luteal phase halves the error of the 14-day default', () => {
    expect(evaluateOvulationForecast(parseRows('1,1,28,19', '1,2,28,19'), 1).ovulation.meanErrorDays).toBe(2);
  });
});
