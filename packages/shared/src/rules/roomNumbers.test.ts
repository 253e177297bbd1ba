import { expect, test } from 'vitest';
import { parseRoomNumbers } from './roomNumbers';

test.each([
  { typed: '101', numbers: ['101'] },
  { typed: '101-103', numbers: ['101', '102', '103'] },
  { typed: '9 to 11', numbers: ['9', '10', '11'] },
  { typed: 'G08-G10', numbers: ['G08', 'G09', 'G10'] },
  { typed: 'A-1 – A-2', numbers: ['A-1', 'A-2'] },
  { typed: '204-A, 204-1', numbers: ['204-A', '204-1'] },
  { typed: '1, 1-2, ,', numbers: ['1', '2'] },
  { typed: ' ', numbers: [] },
  { typed: '1-999999', numbers: null },
])('reads "$typed"', ({ typed, numbers }) => {
  expect(parseRoomNumbers(typed, 500)).toEqual(numbers);
});
