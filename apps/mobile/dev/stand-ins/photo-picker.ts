import type { PhotoPicker } from '@/infrastructure/ports/photos';

/** Like a phone's picker, it hands over whatever was chosen without trying to decode it. */
export const photoPicker: PhotoPicker = {
  pick(limit) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = limit > 1;
    input.hidden = true;
    document.body.append(input);

    return new Promise((resolve) => {
      function finish(): void {
        resolve(
          Array.from(input.files ?? [], (file) => ({
            uri: URL.createObjectURL(file),
            fileName: file.name,
          })),
        );
        input.remove();
      }
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      input.click();
    });
  },
  shoot: async () => (await photoPicker.pick(1))[0] ?? null,
  recover: () => Promise.resolve([]),
};
