import { ScrollView } from 'react-native';
import { anApp, renderApp } from '@test/support/app';
import { tap } from '@test/support/student';

test('a tap on the open tab scrolls it to its top', async () => {
  await renderApp(await anApp(), '/profile');

  await tap('Profile');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});

test('a tab that is opened again keeps its place', async () => {
  await renderApp(await anApp(), '/profile');
  await tap('Home');

  await tap('Profile');

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
