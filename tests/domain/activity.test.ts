import { maskFigures } from '@/domain/activity';

test.each([
  ['Sold 20 NVDA at $139.75', 'Sold # NVDA at #'],
  ['Bought 1,250.374 VTI at $1,316.90.', 'Bought # VTI at #.'],
  ['CASH DIV ON 300SHS @.485', 'CASH DIV ON #SHS @#'],
  ['Quarterly advisory fee', 'Quarterly advisory fee'],
])('maskFigures turns "%s" into "%s"', (description, expected) => {
  expect(maskFigures(description, () => '#')).toBe(expected);
});
