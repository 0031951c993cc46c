import type { AppDriver } from './openApp';
import { pressRow } from './pressSteps';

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
  await pressRow(app, app.t('scan.sources.camera.title'));
}
