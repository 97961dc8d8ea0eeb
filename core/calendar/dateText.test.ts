import { expect, test } from 'vitest';
import { dateReadings } from './dateText';

test.each([
  '2025-04-03',
  '2025/4/3',
  '2025.04.03',
  '20250403',
  '2025-04-03T23:30:00-05:00',
  '2025-04-03 00:00:00',
  '3 April 2025',
  '03-Apr-25',
  'Apr 3, 2025',
  'APRIL 3rd 2025',
  'Thursday, 3 April 2025',
  '3. Apr. 2025',
])('%s is the third of April in either order', (text) => {
  expect(dateReadings(text)).toEqual({ dmy: '2025-04-03', mdy: '2025-04-03' });
});

test('all-digit dates keep every possible reading', () => {
  expect(dateReadings('03/04/2025')).toEqual({ dmy: '2025-04-03', mdy: '2025-03-04' });
  expect(dateReadings('31.01.25')).toEqual({ dmy: '2025-01-31', mdy: null });
  expect(dateReadings('1/31/98 4:00 PM')).toEqual({ dmy: null, mdy: '1998-01-31' });
});

test.each([
  '',
  '2025-02-30',
  '2025-13-01',
  '31/31/2025',
  'April 2025',
  '45750',
  'soon',
  '3 Foo 2025',
  '0025-01-01',
])('"%s" is no date', (text) => {
  expect(dateReadings(text)).toEqual({ dmy: null, mdy: null });
});
