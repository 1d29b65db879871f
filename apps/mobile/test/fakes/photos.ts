/** A fake picture's file describes it in JSON. */
export function pictureBytes({ name = 'photo', width = 4000, height = 3000, ...rest } = {}) {
  return Uint8Array.from(Buffer.from(JSON.stringify({ name, width, height, ...rest })));
}

export function readPicture(files, uri) {
  return JSON.parse(Buffer.from(files.bytesAt(uri)).toString());
}

export const UNREADABLE = { isUnreadable: true };

export function createFakePhotoPicker(files) {
  const cached = (pictures) =>
    pictures.map((picture) => ({
      uri: files.addToCache(pictureBytes(picture)),
      fileName: `${picture.name ?? 'photo'}.jpg`,
    }));
  const pick = jest.fn(async () => []);
  const recover = jest.fn(async () => []);

  return {
    pick,
    shoot: jest.fn(async () => cached([{ name: 'shot' }])[0]),
    recover,
    willPick: (...pictures) => pick.mockResolvedValueOnce(cached(pictures)),
    willRecover: (...pictures) => recover.mockResolvedValueOnce(cached(pictures)),
  };
}
