import { fireEvent, screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion } from '@test/support/archive';
import { tap } from '@test/support/student';
import { makeWorksheet, storedWorksheets } from '@test/support/worksheets';

let app;
let filePath;

async function choose(action) {
  await tap('Options for TYT: 1/2');
  await tap(action);
}

beforeEach(async () => {
  app = await anApp();
  await makeWorksheet(app, [await seedQuestion(app)], 'TYT: 1/2');
  [{ filePath }] = await storedWorksheets(app);
  await renderApp(app, '/pdfs');
});

test('the tab shows the quota that is left', () => {
  expect(screen.getByText('2 FREE PDFS LEFT THIS MONTH')).toBeOnTheScreen();
});

test('New worksheet opens the archive in select mode', async () => {
  await tap('New worksheet');

  expect(screen.getByLabelText('Select all')).toBeOnTheScreen();
});

test('Open shows the file in the viewer', async () => {
  await choose('Open');

  expect(screen.getByTestId('pdf-viewer')).toHaveProp('uri', app.files.uriOf(filePath));
});

test('a file that the viewer cannot read says so', async () => {
  await choose('Open');

  fireEvent(screen.getByTestId('pdf-viewer'), 'failure');

  expect(screen.getByText('This PDF cannot be opened')).toBeOnTheScreen();
});

test.each(['Share', 'Save to Files'])('%s hands over the file under its title', async (action) => {
  await choose(action);

  expect(app.sharing.share).toHaveBeenCalledWith({
    uri: app.files.uriOf(filePath),
    name: 'TYT 1 2.pdf',
    mimeType: 'application/pdf',
  });
});

test('sharing a missing file says so', async () => {
  await app.files.remove(filePath);

  await choose('Share');

  expect(screen.getByRole('alert')).toHaveTextContent(/missing or damaged/);
});

test('Delete removes the file', async () => {
  await choose('Delete');
  await tap('Delete worksheet');

  expect(await app.files.list('worksheets')).toEqual([]);
});
