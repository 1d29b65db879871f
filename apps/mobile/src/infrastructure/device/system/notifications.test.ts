import * as Expo from 'expo-notifications';
import { at } from '@test/support/builders';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [
    { identifier: 'daily', content: { title: 'Title', body: 'Body' }, trigger: { type: 'daily' } },
  ],
  getLastNotificationResponse: () => ({ notification: { request: { identifier: 'weekly-1' } } }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = { id: 'daily-1', at: at('2027-03-01 07:05'), title: 'Title', body: 'Body' };

async function requestFor(reminder) {
  await notifications.schedule(reminder);
  return Expo.scheduleNotificationAsync.mock.lastCall[0];
}

test('a reminder comes once, at its time', async () => {
  expect((await requestFor(REMINDER)).trigger).toEqual({
    type: 'date',
    date: at('2027-03-01 07:05'),
    channelId: 'reminders',
  });
});

test('its id makes a reminder replace the one before', async () => {
  expect((await requestFor(REMINDER)).identifier).toBe('daily-1');
});

test('a pending reminder is listed with its words', async () => {
  expect(await notifications.listPending()).toEqual([
    { id: 'daily', title: 'Title', body: 'Body' },
  ]);
});

test('the tap that launched the app is reported', () => {
  const listener = jest.fn();

  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([['weekly-1']]);
});

test('a reported tap is forgotten', () => {
  notifications.onTap(jest.fn());

  expect(Expo.clearLastNotificationResponse).toHaveBeenCalled();
});
