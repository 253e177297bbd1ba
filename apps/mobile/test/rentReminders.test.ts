import { scheduleRentReminders, wasRemindedOnPhone } from '@/services/rentReminders';

const mockWaiting = new Map<string, { body: string; at: string }>();

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ granted: true }),
  cancelScheduledNotificationAsync: async (id: string) => mockWaiting.delete(id),
  scheduleNotificationAsync: async (request: {
    identifier: string;
    content: { body: string };
    trigger: { date: Date };
  }) =>
    mockWaiting.set(request.identifier, {
      body: request.content.body,
      at: request.trigger.date.toISOString(),
    }),
}));

const dueDates = [{ bookingId: 'stay', pgName: 'Lakeview PG', dueOn: '2099-03-10' }];
const fromServer = { kind: 'rentDue', bookingId: 'stay', createdAt: '2099-03-07T03:30:40.000Z' };

test('the phone reminds twice, with the date and no amount, and the server’s alert is not repeated', async () => {
  await scheduleRentReminders(dueDates);
  await scheduleRentReminders(dueDates);

  const body = 'The rent date at Lakeview PG is 10 Mar. Open the app to see what is due.';
  expect([...mockWaiting.values()]).toEqual([
    { body, at: '2099-03-07T03:30:00.000Z' },
    { body, at: '2099-03-10T03:30:00.000Z' },
  ]);
  expect(await wasRemindedOnPhone(fromServer)).toBe(true);
  expect(await wasRemindedOnPhone({ ...fromServer, bookingId: 'another' })).toBe(false);
});

test.each([
  ['the stay ends', []],
  ['the user signs out', null],
])('reminders are withdrawn when %s', async (_, next) => {
  await Promise.all([scheduleRentReminders(dueDates), scheduleRentReminders(next)]);

  expect(mockWaiting.size).toBe(0);
  expect(await wasRemindedOnPhone(fromServer)).toBe(false);
});
