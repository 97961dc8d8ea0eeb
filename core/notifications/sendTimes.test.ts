import { expect, it } from 'vitest';
import { instantInZone } from '../calendar/instants';
import { upcomingSendTimes } from './sendTimes';

const utc = (instant: number) => new Date(instant).toISOString().slice(0, 16);
const due = (pref: { daily?: boolean; weekly?: boolean }, zone: string, now: string) =>
  upcomingSendTimes({ daily: false, weekly: false, sendAtLocal: '08:00', ...pref }, zone, Date.parse(now));

it.each([
  ['2026-01-15', '08:00', 'America/New_York', '2026-01-15T13:00'],
  ['2026-01-15', '00:00', 'Asia/Kathmandu', '2026-01-14T18:15'],
  ['2026-01-15', '08:00', 'Pacific/Kiritimati', '2026-01-14T18:00'],
  ['2026-03-08', '08:00', 'America/New_York', '2026-03-08T12:00'],
  ['2026-03-08', '02:30', 'America/New_York', '2026-03-08T07:30'],
  ['2026-11-01', '01:30', 'America/New_York', '2026-11-01T05:30'],
  ['2026-10-25', '08:00', 'Europe/Zurich', '2026-10-25T07:00'],
])('%s %s in %s is %s UTC', (day, time, zone, expected) => {
  expect(utc(instantInZone(day, time, zone))).toBe(expected);
});

it('starts the daily report at the next 08:00, and asks for figures only of days that have begun', () => {
  const early = due({ daily: true }, 'Asia/Tokyo', '2026-06-09T22:59Z');
  expect(early.slice(0, 3).map(({ day, begun }) => [day, begun])).toEqual([
    ['2026-06-10', true],
    ['2026-06-11', true],
    ['2026-06-12', false],
  ]);
  expect(utc(due({ daily: true }, 'Asia/Tokyo', '2026-06-09T23:00Z')[0]!.at)).toBe('2026-06-10T23:00');
});

it('sends the weekly report on Monday, and nothing when both are off', () => {
  expect(due({ weekly: true }, 'UTC', '2026-06-10T12:00Z')).toMatchObject([
    { kind: 'weekly', day: '2026-06-15' },
  ]);
  expect(due({ weekly: true }, 'UTC', '2026-06-15T09:00Z')).toMatchObject([{ day: '2026-06-22' }]);
  expect(due({}, 'UTC', '2026-06-15T09:00Z')).toEqual([]);
});
