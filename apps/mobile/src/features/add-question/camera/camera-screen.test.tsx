import { screen } from '@testing-library/react-native';
import { InjectedFault } from '@test/fakes/faults';
import { anApp, renderApp } from '@test/support/app';
import { returnToApp, tap } from '@test/support/student';

async function openCamera(camera = {}) {
  const app = await anApp();
  Object.assign(app.camera, camera);
  await renderApp(app, '/draft');
  await tap('Camera');
  return app;
}

test('the camera stays open from shot to shot', async () => {
  await openCamera();

  await tap('Take photo');
  await tap('Take photo');

  expect(screen.getByText('Done (2)')).toBeOnTheScreen();
});

test('the torch can be turned on', async () => {
  await openCamera();

  await tap('Torch');

  expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
});

test('a failed shot says so', async () => {
  const app = await openCamera();
  app.camera.shoot.mockRejectedValue(new InjectedFault('Capture failed'));

  await tap('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be taken/);
});

test('a camera that does not start says so', async () => {
  await openCamera({ starts: false });

  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
});

describe('without permission', () => {
  test('it links to Settings', async () => {
    const app = await openCamera({ allowed: false });

    await tap('Open Settings');

    expect(app.system.openSettings).toHaveBeenCalled();
  });

  test('the gallery still works', async () => {
    const app = await openCamera({ allowed: false });
    app.photoPicker.willPick({});

    await tap('Choose from gallery');

    expect(screen.getByText('Save question')).toBeOnTheScreen();
  });

  test('it starts once permission is given in Settings', async () => {
    const app = await openCamera({ allowed: false });

    app.camera.allowed = true;
    await returnToApp();

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });
});
