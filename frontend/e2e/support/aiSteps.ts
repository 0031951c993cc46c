import type { AppDriver } from './openApp';

/** Opens Scan and takes a photo whose text is `text`. */
export async function scanText(app: AppDriver, text: string): Promise<void> {
  await app.navigate('Scan');
  await app.evaluate(({ services }, photoText) => {
    services.documents.queueFile({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 1,
      extractText: async () => ({ status: 'extracted', text: photoText }),
    });
  }, text);
  await pressButton(app, app.t('scan.sources.camera.title'));
}

/** `name` may be the start of the button's name, as a row's title is. */
export async function pressButton(app: AppDriver, name: string): Promise<void> {
  await app.page
    .getByRole('button', { name: new RegExp(`^${name}(,|$)`) })
    .last()
    .click();
  await app.waitUntilSettled();
}
