import {
  extendSelection,
  formatDateFilter,
  getRangeBefore,
  isInRange,
  listCalendarWeeks,
  resolveDateFilter,
} from '@/domain/date-ranges';

test.each([
  ['last7Days', { from: '2027-01-02' }],
  ['last30Days', { from: '2026-12-10' }],
  ['last90Days', { from: '2026-10-11' }],
  ['yearToDate', { from: '2027-01-01' }],
  ['previousYear', { from: '2026-01-01', to: '2026-12-31' }],
  ['all', {}],
] as const)('the %s preset on 2027-01-08', (preset, expected) => {
  expect(resolveDateFilter(preset, '2027-01-08')).toEqual(expected);
});

test.each([
  ['2026-10-05', '2026-10-05', 'Oct 5, 2026'],
  ['2026-10-05', '2026-11-04', 'Oct 5 – Nov 4, 2026'],
  ['2025-10-05', '2026-11-04', 'Oct 5, 2025 – Nov 4, 2026'],
])('%s to %s reads "%s"', (from, to, expected) => {
  expect(formatDateFilter({ from, to })).toBe(expected);
});

test.each([
  ['2026-03-01', false],
  ['2026-03-02', true],
  ['2026-03-04', true],
  ['2026-03-05', false],
])('isInRange(%s) for March 2 to 4 is %s', (date, expected) => {
  expect(isInRange(date, { from: '2026-03-02', to: '2026-03-04' })).toBe(expected);
});

test.each([
  [{ from: '2026-10-01' }, null],
  [{ from: '2026-09-30' }, { from: '2026-09-30', to: '2026-09-30' }],
  [{ to: '2026-10-01' }, { to: '2026-09-30' }],
  [{ to: '2026-06-30' }, { to: '2026-06-30' }],
])('the part of %j before October 1 is %j', (range, expected) => {
  expect(getRangeBefore(range, '2026-10-01')).toEqual(expected);
});

test.each([
  [{}, { from: '2026-03-10' }],
  [{ from: '2026-03-02' }, { from: '2026-03-02', to: '2026-03-10' }],
  [{ from: '2026-03-20' }, { from: '2026-03-10', to: '2026-03-20' }],
  [{ from: '2026-03-02', to: '2026-03-20' }, { from: '2026-03-10' }],
])('selecting March 10 turns %j into %j', (selection, expected) => {
  expect(extendSelection(selection, '2026-03-10')).toEqual(expected);
});

test('a calendar puts the first of the month under its weekday', () => {
  expect(listCalendarWeeks('2027-01')[0]?.indexOf('2027-01-01')).toBe(5);
});

test.each([
  ['2024-02', 29],
  ['2026-08', 31],
])('the calendar of %s has %d days', (month, dayCount) => {
  expect(listCalendarWeeks(month).flat().filter(Boolean)).toHaveLength(dayCount);
});
