import { DomUtils, parseDocument } from 'htmlparser2';

import { REPORT_SECTIONS } from '@/domain/report/reportOptions';
import { buildContraceptionCourse, buildCycles, buildDayLog, buildPregnancy, buildTemperatures } from '@test/builders';
import { buildTestReport } from '@test/buildTestReport';

import { getPageLayout } from './getPageLayout';
import { renderReportHtml } from './renderReportHtml';
import { createReportLocale } from './reportLocale';

const SETTINGS = {
  regionCode: 'GB',
  temperatureUnit: 'celsius',
  weightUnit: 'kilogram',
  lengthUnit: 'centimeter',
  hourCycle: 'h23',
};
const MARKUP_TEXT = `<script>a && "b"</script> &amp; {c}`;
const PREGNANCY = buildPregnancy({ gestationalStartDate: '2026-10-04' });

function renderDocument(tables, language = 'en') {
  const file = { pageLayout: getPageLayout('GB'), baseName: 'Almanac' };
  return parseDocument(renderReportHtml(buildTestReport(tables), createReportLocale(SETTINGS, language), file));
}

function listTexts(node, tagName) {
  return DomUtils.getElementsByTagName(tagName, node).map((element) => DomUtils.textContent(element));
}

/** The value and the detail of the summary fact named `label`. */
function getFact(document, label) {
  const term = DomUtils.getElementsByTagName('dt', document).find((node) => DomUtils.textContent(node) === label);
  return listTexts(term.parent, 'dd');
}

test.each([
  ['US', 612],
  ['MX', 612],
  ['DE', 595],
  [null, 595],
])('the page width in region %s is %d points', (regionCode, expectedWidth) => {
  expect(getPageLayout(regionCode).widthPoints).toBe(expectedWidth);
});

describe('the summary page', () => {
  test('states the dates covered and that they are self-recorded', () => {
    expect(listTexts(renderDocument({}), 'strong')).toEqual(['Self-recorded, 1 Jan 2026 – 12 May 2027']);
  });

  test.each(['First day of the last period', 'Birth control', 'Completed cycles', 'Heavy bleeding', 'Highest pain'])(
    'says that "%s" is not logged when there is no data',
    (label) => {
      expect(getFact(renderDocument({}), label)).toEqual(['Not logged', '']);
    },
  );

  test('gives the first day of the last period', () => {
    const document = renderDocument({ dayLogs: buildCycles([28]) });
    expect(getFact(document, 'First day of the last period')).toEqual(['26 Apr 2027', '16 days ago']);
  });

  test('gives the type and regimen of a pill', () => {
    const document = renderDocument({ contraceptionCourses: [buildContraceptionCourse({ startDate: '2027-02-01' })] });
    expect(getFact(document, 'Birth control')).toEqual(['Combined pill', '21/7 · Since 1 Feb 2027']);
  });

  test.each([
    ['Pregnancy', '31+3 weeks'],
    ['Due date', '11 Jul 2027'],
  ])('gives "%s" as %s in pregnancy', (label, expectedValue) => {
    expect(getFact(renderDocument({ pregnancies: [PREGNANCY] }), label)[0]).toBe(expectedValue);
  });

  test('labels one bar per complete cycle with its length', () => {
    expect(listTexts(renderDocument({ dayLogs: buildCycles([27, 64, 31]) }), 'text').slice(-3)).toEqual([
      '27',
      '64',
      '31',
    ]);
  });

  test('says how many of the completed cycles were on hormones', () => {
    const document = renderDocument({
      dayLogs: buildCycles([28, 28, 28]),
      contraceptionCourses: [buildContraceptionCourse({ method: 'implant', startDate: '2027-04-05' })],
    });
    expect(getFact(document, 'Completed cycles')).toEqual(['3', 'Outliers included, 1 on hormones']);
  });

  test('uses the Polish form for a fractional median', () => {
    expect(getFact(renderDocument({ dayLogs: buildCycles([28, 29]) }, 'pl'), 'Mediana długości')[0]).toBe('28,5 dnia');
  });
});

describe('a section', () => {
  test('without data is omitted even when it is selected', () => {
    expect(listTexts(renderDocument({ sections: REPORT_SECTIONS }), 'h2')).toEqual([
      'As of 12 May 2027',
      'Cycles',
      'Bleeding',
      'Pain and medication',
    ]);
  });

  test('of symptoms gives each count with its denominator', () => {
    const dayLogs = [...buildCycles([28]), buildDayLog({ date: '2027-04-26', symptoms: ['cramps'] })];
    expect(listTexts(renderDocument({ dayLogs, sections: ['symptoms'] }), 'td')).toEqual([
      'Cramps',
      '1 of 10 logged days',
      '',
    ]);
  });

  test('of symptoms does not disclose sex', () => {
    const dayLogs = [buildDayLog({ date: '2027-04-26', symptoms: ['painfulSex'] })];
    expect(listTexts(renderDocument({ dayLogs, sections: ['symptoms'] }), 'td')).toEqual([]);
  });

  test('of intercourse lists the days of each month', () => {
    const dayLogs = ['2027-04-03', '2027-04-20'].map((date) => buildDayLog({ date, hadIntercourse: true }));
    expect(listTexts(renderDocument({ dayLogs, sections: ['intercourse'] }), 'td')).toEqual(['April 2027', '3, 20']);
  });

  test('of temperatures does not draw a line across a missing day', () => {
    const dayLogs = [...buildCycles([]), ...buildTemperatures('2027-05-01', [36_400, 36_500, null, 36_600])];
    const paths = DomUtils.getElementsByTagName('path', renderDocument({ dayLogs, sections: ['temperatures'] }));
    expect(paths.at(-1).attribs.d.match(/[ML]/g)).toEqual(['M', 'L', 'M']);
  });

  test('of kick counts marks a session that reached its time limit', () => {
    const startedAt = Date.parse('2027-05-10T20:00Z');
    const kickSessions = [{ id: 'kicks', pregnancyId: PREGNANCY.id, startedAt, kickInstants: [startedAt] }];
    const document = renderDocument({ pregnancies: [PREGNANCY], kickSessions, sections: ['kickCounts'] });
    expect(listTexts(document, 'td')).toEqual(['10 May 2027, 20:00', '1', '2 h', 'Fewer than 10 in 2 hours']);
  });

  test('of growth gives the WHO percentile', () => {
    const document = renderDocument({
      babies: [{ id: 'a', name: 'Baby A', birthDate: '2026-05-01', sex: 'female' }],
      growthMeasurements: [{ id: 'weight', babyId: 'a', date: '2027-05-01', weightGrams: 10_000 }],
      sections: ['growth'],
    });
    expect(listTexts(document, 'div')).toContain('82nd percentile');
  });

  test('of hot flashes averages over the days with a count only', () => {
    const dayLogs = [
      buildDayLog({ date: '2027-04-01', hotFlashCount: 5 }),
      buildDayLog({ date: '2027-04-02', hotFlashCount: 0 }),
      buildDayLog({ date: '2027-04-03', mood: 'calm' }),
    ];
    expect(listTexts(renderDocument({ dayLogs, sections: ['hotFlashes'] }), 'td')).toEqual([
      'April 2027',
      '2',
      '2.5',
      '5',
      '–',
    ]);
  });
});

test.each([
  ['note', { note: MARKUP_TEXT }],
  ['medication name', { medicationName: MARKUP_TEXT }],
  ['custom symptom', { symptoms: [`custom:${MARKUP_TEXT}`] }],
])('a %s that contains markup prints as typed', (_field, fields) => {
  const document = renderDocument({
    dayLogs: [buildDayLog({ date: '2027-05-01', ...fields })],
    sections: REPORT_SECTIONS,
  });
  expect(listTexts(document, 'td')).toContain(MARKUP_TEXT);
});
