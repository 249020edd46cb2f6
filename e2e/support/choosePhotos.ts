import type { AppDriver } from './AppDriver';

/** Adds the JPEG files `buffers` in the composer, through the browser's file chooser. */
export async function choosePhotos(app: AppDriver, buffers: Buffer[]) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(/^Add photos/);
  const chooser = await chooserPromise;
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await app.getByRole('button', `Remove photo ${buffers.length}`).waitFor();
}
