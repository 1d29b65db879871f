import { aProApp } from '@test/support/accounts';
import { screen } from '@testing-library/react-native';
import { UNREADABLE } from '@test/fakes/photos';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, seedQuestions } from '@test/support/archive';
import { REASONS } from '@test/support/builders';
import { tap, type } from '@test/support/student';

let app;

const openProfile = () => renderApp(app, '/profile');

async function chooseAvatarPhoto(picture) {
  app.photoPicker.willPick(picture);
  await tap('Edit profile');
  await tap('Choose photo');
}

beforeEach(async () => {
  app = await anApp();
});

test('questions are counted by stage', async () => {
  await seedQuestions(app, 2, { stage: 'revisited' });

  await openProfile();

  expect(screen.getByLabelText('Revisited: 2')).toBeOnTheScreen();
});

test('a change of language reaches the built-in reasons', async () => {
  await seedQuestion(app, { errorReasonId: REASONS.careless });
  await openProfile();

  await tap('Language, English');
  await tap('Türkçe');
  await tap('Ana sayfa');
  await tap('Tekrara başla');

  expect(screen.getByLabelText('Dikkatsizlik, 1')).toBeOnTheScreen();
});

test('the name can be set', async () => {
  await openProfile();

  await tap('Edit profile');
  await type('Name', ' Işıl ');
  await tap('Save');

  expect(screen.getByText('Işıl')).toBeOnTheScreen();
});

test('a photo avatar is stored by its path', async () => {
  await openProfile();

  await chooseAvatarPhoto({});
  await tap('Save');

  expect(app.files.paths()).toEqual([app.profile.getState().avatarValue]);
});

test('an emoji deletes the photo that it replaces', async () => {
  await openProfile();
  await chooseAvatarPhoto({});
  await tap('Save');

  await tap('Edit profile');
  await tap('🦊');
  await tap('Save');

  expect(app.files.paths()).toEqual([]);
});

test('an unreadable avatar photo says so', async () => {
  await openProfile();

  await chooseAvatarPhoto(UNREADABLE);

  expect(screen.getByRole('alert')).toHaveTextContent(/damaged or is not a photo/);
});

test('a student with Pro has its badge', async () => {
  await renderApp(await aProApp(), '/profile');

  expect(screen.getByText('Pro')).toBeOnTheScreen();
});
