import { execFileSync } from 'node:child_process';

import {
  countDaysSince,
  formatAsOf,
  formatDayHeading,
  formatIsoDate,
  formatShortDate,
} from '@/domain/dates';

const now = new Date(2027, 0, 8, 0, 30).getTime();

// A Jest worker cannot change its own time zone.
function formatInTimeZone(timeZone) {
  const script = `
    const dates = require('./src/domain/dates.ts');
    JSON.stringify({
      date: dates.formatDate('2020-10-30'),
      time: dates.formatTime('2020-10-30T15:00:00Z'),
    })`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(String(output));
}

// The sign of an Etc/GMT zone is the opposite of its offset.
describe.each([
  ['UTC−8', 'Etc/GMT+8', '07:00'],
  ['UTC+12', 'Etc/GMT-12', '03:00'],
])('at %s', (_offset, timeZone, expectedTime) => {
  let formatted;
  beforeAll(() => {
    formatted = formatInTimeZone(timeZone);
  });

  test('2020-10-30 shows as Oct 30', () => {
    expect(formatted.date).toBe('Oct 30, 2020');
  });

  test('a timestamp shows in local time', () => {
    expect(formatted.time).toBe(expectedTime);
  });
});

test('formatIsoDate gives the local date of a timestamp', () => {
  expect(formatIsoDate(now)).toBe('2027-01-08');
});

test('countDaysSince counts midnights, not 24-hour periods', () => {
  expect(countDaysSince('2027-01-07T23:50:00', now)).toBe(1);
});

test.each([
  ['2027-01-04', 'Jan 4'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formatShortDate(%s) is %s', (date, expected) => {
  expect(formatShortDate(date, now)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-06', 'Wed, Jan 6'],
  ['2027-01-09', 'Sat, Jan 9'],
  ['2026-12-23', 'Wed, Dec 23, 2026'],
])('formatDayHeading(%s) is %s', (date, expected) => {
  expect(formatDayHeading(date, now)).toBe(expected);
});

test.each([
  ['2027-01-08T00:05:00', '00:05'],
  ['2027-01-07T16:00:00', '16:00 yesterday'],
  ['2027-01-06T16:00:00', 'Jan 6'],
])('formatAsOf(%s) is %s', (timestamp, expected) => {
  expect(formatAsOf(timestamp, now)).toBe(expected);
});
