import { pictureBytes } from '../fakes/photos';

/** A question as the form hands it over, with its two photos waiting in the cache. */
export function anEntry(app, fields = {}) {
  return {
    topic: '',
    errorReasonId: null,
    answer: '',
    photo: { width: 1600, height: 1200, covers: [] },
    photoFile: { uri: app.files.addToCache(pictureBytes()) },
    solutionFile: { uri: app.files.addToCache(pictureBytes()) },
    ...fields,
  };
}
