import { screen } from '@testing-library/react-native';
import { InjectedFault } from '@test/fakes/faults';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, seedQuestions } from '@test/support/archive';
import { instant, NOW } from '@test/support/builders';
import { ANY_TILE } from '@test/support/journeys';
import { control, controls, returnToApp, tap } from '@test/support/student';
import { printedHtml } from '@test/support/worksheets';

let app;

async function share(way) {
  await tap('Share');
  await tap(way);
}

beforeEach(async () => {
  app = await anApp();
  await seedQuestions(app, 2, { subject: 'Math', createdAt: instant(NOW) });
  await seedQuestion(app, { subject: 'R&D', topic: '%20 faiz', createdAt: instant(NOW) });
  await seedQuestion(app, { subject: 'History', createdAt: instant('2027-02-24 10:00') });
  await renderApp(app, '/report');
});

test('the report lists the questions of its week', () => {
  expect(controls(ANY_TILE)).toHaveLength(3);
});

test('a subject narrows the figures', async () => {
  await tap('Math');

  expect(screen.getByLabelText('Added: 2')).toBeOnTheScreen();
});

test('the arrow steps to the week before', async () => {
  await tap('Previous week');

  expect(screen.getByLabelText('History: 1')).toBeOnTheScreen();
});

test('on Monday an open report turns to an empty week, which cannot be shared', async () => {
  app.clock.set('2027-03-08 00:01');

  await returnToApp();

  expect(control('Share')).toBeDisabled();
});

test('an empty new week leads to the last one', async () => {
  app.clock.set('2027-03-08 00:01');
  await returnToApp();

  await tap('See last week');

  expect(screen.getByLabelText('Added: 3')).toBeOnTheScreen();
});

test('a topic’s row opens its questions', async () => {
  await tap('R&D · %20 faiz: 1 miss, 1 question');

  expect(control('Solve 1')).toBeOnTheScreen();
});

test('the image is shared under a readable name', async () => {
  await share('Share image');

  expect(app.sharing.share).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Weekly report 1 Mar 7 Mar 2027.png', mimeType: 'image/png' }),
  );
});

test('the PDF of one subject mentions no other', async () => {
  await tap('R&D');

  await share('Share PDF');

  expect(printedHtml(app)).toContain('<h1>Weekly report · R&amp;D</h1>');
  expect(printedHtml(app)).not.toContain('Math');
});

test('a failed capture points to the PDF', async () => {
  app.screenshots.ofView.mockRejectedValue(new InjectedFault('No module'));

  await share('Share image');

  expect(screen.getByRole('alert')).toHaveTextContent(/share the PDF instead/);
});

test('saving to the gallery is confirmed', async () => {
  await share('Save to gallery');

  expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
});

test('a refused gallery permission is explained', async () => {
  app.gallery.saveImage.mockResolvedValue('denied');

  await share('Save to gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to save to your gallery/);
});
