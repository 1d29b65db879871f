import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { createFakeServices } from '@test/fakes/services';
import { settle, tap } from '@test/support/student';
import { LaunchGate } from './launch-gate';
import { startApp } from './start-app';

async function launch(services) {
  jest.useFakeTimers();
  render(
    <LaunchGate start={() => startApp(services)} language="en" errorLog={services.errorLog}>
      <Text>Started</Text>
    </LaunchGate>,
  );
  await settle();
}

test('a failed start says so', async () => {
  const services = await createFakeServices();
  services.faults.failWrite(1);

  await launch(services);

  expect(screen.getByText(/could not open your archive/)).toBeOnTheScreen();
});

test('Try again starts the app after a passing failure', async () => {
  const services = await createFakeServices();
  services.faults.failWrite(1);
  await launch(services);

  await tap('Try again');

  expect(screen.getByText('Started')).toBeOnTheScreen();
});

test('a database from a newer release asks for an update', async () => {
  const services = await createFakeServices();
  await services.connection.execAsync('PRAGMA user_version = 99');
  allowLoggedErrors('start the app');

  await launch(services);

  expect(screen.getByText(/saved by a newer Ramak/)).toBeOnTheScreen();
});
