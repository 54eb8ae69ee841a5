import type * as Phone from './photoPicker';

export const pickPhoto: typeof Phone.pickPhoto = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && { uri: URL.createObjectURL(file), bytes: file.size, file });
    };
    input.click();
  });
