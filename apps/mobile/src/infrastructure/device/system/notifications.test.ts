import * as Expo from 'expo-notifications';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => ({ notification: { request: { identifier: 'weekly' } } }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

async function requestFor(kind) {
  await notifications.schedule({ kind, time: '07:05', title: 'Title', body: 'Body' });
  return Expo.scheduleNotificationAsync.mock.lastCall[0];
}

test('the daily reminder repeats at its time', async () => {
  expect((await requestFor('daily')).trigger).toEqual({
    type: 'daily',
    hour: 7,
    minute: 5,
    channelId: 'reminders',
  });
});

test('the weekly reminder repeats on Sunday', async () => {
  expect((await requestFor('weekly')).trigger).toMatchObject({ type: 'weekly', weekday: 1 });
});

test('a fixed identifier makes a reminder replace the one before', async () => {
  expect((await requestFor('daily')).identifier).toBe('daily');
});

test('the tap that launched the app is reported', () => {
  const listener = jest.fn();

  notifications.onTap(listener);

  expect(listener.mock.calls).toEqual([['weekly']]);
});

test('a reported tap is forgotten', () => {
  notifications.onTap(jest.fn());

  expect(Expo.clearLastNotificationResponse).toHaveBeenCalled();
});
