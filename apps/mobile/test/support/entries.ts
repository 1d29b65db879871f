import { pictureBytes } from '../fakes/photos';

export function photoFilesOf(app, look = 'original') {
  const cached = (picture) => ({ uri: app.files.addToCache(pictureBytes(picture)) });
  return { look, file: cached({ look }), originalFile: look === 'original' ? null : cached() };
}

/** A question as the form hands it over, with its two photos waiting in the cache. */
export function anEntry(app, fields = {}) {
  return {
    subject: 'Math',
    topic: '',
    errorReasonId: null,
    answer: '',
    source: '',
    note: '',
    photo: { width: 1600, height: 1200, covers: [], textHeight: null },
    photoFiles: photoFilesOf(app),
    solutionFiles: photoFilesOf(app),
    ...fields,
  };
}
