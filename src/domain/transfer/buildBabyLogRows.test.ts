import { buildBabyLogRows } from './buildBabyLogRows';

const babyId = 'baby-a';
const startedAt = Date.parse('2027-05-11T22:30:00+02:00');

function buildLines(entries, name = 'Baby A') {
  const logs = {
    babies: [{ id: babyId, name }],
    feeds: [],
    diapers: [],
    sleeps: [],
    growthMeasurements: [],
    ...entries,
  };
  return buildBabyLogRows(logs, 'Europe/Berlin').map((row) => row.join(','));
}

test('lists every kind of entry in order of local time', () => {
  const lines = buildLines({
    feeds: [
      {
        babyId,
        type: 'breast',
        startedAt,
        endedAt: startedAt + 1_320_000,
        leftMilliseconds: 600_000,
        rightMilliseconds: 600_000,
      },
      {
        babyId,
        type: 'bottle',
        startedAt: Date.parse('2027-05-12T01:40:00+02:00'),
        volumeMilliliters: 90,
        milkType: 'formula',
      },
    ],
    diapers: [{ babyId, type: 'wet', changedAt: Date.parse('2027-05-11T22:00:00+02:00'), note: 'Rash' }],
    sleeps: [
      { babyId, startedAt: Date.parse('2027-05-11T23:00:00+02:00'), endedAt: Date.parse('2027-05-12T01:30:00+02:00') },
    ],
    growthMeasurements: [{ babyId, date: '2027-05-11', weightGrams: 4200, lengthMillimeters: 545 }],
  });

  expect(lines).toEqual([
    'date,time,baby,entry,type,duration_minutes,left_minutes,right_minutes,volume_ml,milk,weight_g,length_cm,head_cm,note',
    '2027-05-11,,Baby A,growth,,,,,,,4200,54.5,,',
    '2027-05-11,22:00,Baby A,diaper,wet,,,,,,,,,Rash',
    '2027-05-11,22:30,Baby A,feed,breast,20,10,10,,,,,,',
    '2027-05-11,23:00,Baby A,sleep,,150,,,,,,,,',
    '2027-05-12,01:40,Baby A,feed,bottle,,,,90,formula,,,,',
  ]);
});

test('an unfinished sleep has no duration', () => {
  expect(buildLines({ sleeps: [{ babyId, startedAt }] })[1]).toBe('2027-05-11,22:30,Baby A,sleep,,,,,,,,,,');
});

test('a baby without a name is identified by a number', () => {
  expect(buildLines({ sleeps: [{ babyId, startedAt }] }, '')[1]).toBe('2027-05-11,22:30,1,sleep,,,,,,,,,,');
});
