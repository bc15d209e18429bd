import { formatRelativeDay } from '@/utils/formatDate';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 0, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  [new Date(2027, 0, 10, 0, 5), 'today'],
  [new Date(2027, 0, 9, 23, 55), 'yesterday'],
  [new Date(2027, 0, 8, 12), '2 days ago'],
  [new Date(2027, 0, 2), '2 Jan'],
  [new Date(2026, 11, 25), '25 Dec 2026'],
])('formatRelativeDay formats %p as %s', (date, expectedText) => {
  expect(formatRelativeDay(date.toISOString())).toBe(expectedText);
});
