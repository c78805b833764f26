import { getSuccessBody } from '@lindero/dev/testing/api-client';
import {
  createAdmin,
  createPdfBytes,
  createProperty,
  getDocument,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import { getToday, splitCalendarDate } from '@lindero/domain/calendar-dates';
import { fireEvent, screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { describeOnAndroid, pressBackButton } from './support/backButton.js';
import { createTestDevice } from './support/device/index.js';
import { fillDisk, FULL_DISK_MESSAGE } from './support/fullDisk.js';
import { pressControl, waitUntilTextDisappears } from './support/interactions.js';
import { renderSignedInApp } from './support/renderApp.js';
import { readingServer, server } from './support/servers.js';
import { createJpegBytes, createPaperworkPhoto, waitForDocuments } from './support/uploads.js';

// At this height, a photo's width in pixels equals its PDF page's width in points.
const PAGE_HEIGHT = 792;

let admin;
let device;

async function takeFirstPhoto({ from = 'Subir documento', bytes = createJpegBytes() } = {}) {
  device.capture.provideCameraPhoto(bytes);
  await pressControl(from);
  await pressControl('Tomar foto');
  await screen.findByText('Ajusta la foto');
}

async function takePhotos(widths) {
  const [firstPhoto, ...otherPhotos] = widths.map((width) =>
    createJpegBytes({ width, height: PAGE_HEIGHT }),
  );
  await takeFirstPhoto({ bytes: firstPhoto });
  for (const [index, photo] of otherPhotos.entries()) {
    device.capture.provideCameraPhoto(photo);
    await pressControl('Agregar página');
    await screen.findByText(`Página ${index + 2} de ${index + 2}`);
  }
}

async function getUploadedPageWidths() {
  const [{ id }] = await waitForDocuments(admin, 1);
  const bytes = await getSuccessBody(admin.get(`/documents/${id}/file`));
  const pdf = await PDFDocument.load(new Uint8Array(bytes));
  return pdf.getPages().map((page) => page.getWidth());
}

async function restartApp() {
  screen.unmount();
  await renderSignedInApp(admin, { device });
}

describe('acceptance check 3: photo upload', () => {
  test('a photographed receipt makes the Predial slot vigente, with its amount and date', async () => {
    const { year } = splitCalendarDate(getToday(new Date()));
    admin = await createAdmin(readingServer);
    const bytes = await createPaperworkPhoto({
      typeKey: 'predial',
      property: await createProperty(admin, { cadastralKey: '120-045-018-007' }),
      issuedOn: `${year}-01-01`,
      expiresOn: `${year}-12-31`,
      amountMxn: '48316.00',
      referenceNumber: 'A-0938214',
    });
    // In December the receipt would be por_vencer.
    device = Object.assign(createTestDevice(), { now: () => new Date(`${year}-06-15T18:00:00Z`) });
    await renderSignedInApp(admin, { device });
    await pressControl(/^Plaza Los Fresnos/);

    await takeFirstPhoto({ from: 'Subir Predial', bytes });
    await pressControl('Subir foto');
    await screen.findByText('Confirmar datos', {}, { timeout: 70_000 });
    await pressControl('Confirmar datos');

    expect(await screen.findByText('Vigentes · 1')).toBeOnTheScreen();
    await pressControl(new RegExp(`Hasta el 31 dic ${year}`));
    expect(await screen.findByText('$48,316.00')).toBeOnTheScreen();
    expect(screen.getByText(`1 ene ${year}`)).toBeOnTheScreen();
  });
});

describe('with the classifier stand-in', () => {
  let property;

  beforeEach(async () => {
    admin = await createAdmin(server);
    property = await createProperty(admin);
    device = await renderSignedInApp(admin);
  });

  describe('the photo editor', () => {
    test('renders the photo with its crop and rotation', async () => {
      await takeFirstPhoto();
      fireEvent(screen.getByLabelText('Foto del documento'), 'load', {
        nativeEvent: { source: { width: 300, height: 400 } },
      });

      fireEvent(
        await screen.findByLabelText('Borde izquierdo del recorte'),
        'accessibilityAction',
        {
          nativeEvent: { actionName: 'increment' },
        },
      );
      await pressControl('Girar');
      await pressControl('Subir foto');

      await waitForDocuments(admin, 1);
      expect(device.capture.renderJpeg.mock.lastCall).toMatchObject([
        { rotationDegrees: 90, crop: { left: 0, top: 0.05, right: 1, bottom: 1 } },
      ]);
    });

    test('makes one PDF of the pages, in the order that the user chose', async () => {
      await takePhotos([100, 200]);

      await pressControl('Mover la página antes');
      await pressControl('Subir PDF');

      expect(await getUploadedPageWidths()).toEqual([200, 100]);
    });

    test('removes the selected page', async () => {
      await takePhotos([100, 200, 300]);

      await pressControl('Página 2', 'tab');
      await pressControl('Quitar');
      await pressControl('Quitar página');
      await screen.findByText('Página 2 de 2');
      await pressControl('Subir PDF');

      expect(await getUploadedPageWidths()).toEqual([100, 300]);
    });

    test('uploads gallery photos as separate documents', async () => {
      device.capture.provideGalleryPhotos([createJpegBytes(), createJpegBytes({ width: 200 })]);
      await pressControl('Subir documento');
      await pressControl('Elegir de la galería');

      await pressControl('Por separado', 'tab');
      await pressControl('Subir 2 fotos');

      expect(await waitForDocuments(admin, 2)).toMatchObject([
        { mimeType: 'image/jpeg' },
        { mimeType: 'image/jpeg' },
      ]);
    });
  });

  describe('on a full disk', () => {
    test('a picker that fails reports the cause', async () => {
      fillDisk(device);
      device.capture.pickFiles.mockRejectedValue(new Error('Failed to read the document'));

      await pressControl('Subir documento');
      await pressControl('Elegir archivo');

      expect(await screen.findByText(FULL_DISK_MESSAGE)).toBeOnTheScreen();
    });

    test('the editor keeps its pages until there is space to upload them', async () => {
      await takePhotos([100, 200]);
      const freeSpace = fillDisk(device);
      await pressControl('Subir PDF');
      await screen.findByText(FULL_DISK_MESSAGE);

      freeSpace();
      await pressControl('Subir PDF');

      expect(await getUploadedPageWidths()).toEqual([100, 200]);
    });
  });

  describeOnAndroid('the back button in the photo editor', () => {
    test('deletes the photo only after confirmation', async () => {
      await takeFirstPhoto();

      await pressBackButton();
      await pressControl('Descartar');

      await waitUntilTextDisappears('Ajusta la foto');
      expect(await device.files.listDirectory(`uploads/${admin.user.id}`)).toEqual([]);
    });

    test('keeps the pages when it is pressed twice', async () => {
      await takePhotos([100, 200]);

      await pressBackButton();
      await screen.findByText('¿Descartar las 2 páginas?');
      await pressBackButton();

      expect(await screen.findByText('Página 2 de 2')).toBeOnTheScreen();
    });
  });

  describe('an interrupted capture', () => {
    test('keeps its pages, and the photo that the camera returned to a destroyed activity', async () => {
      await takePhotos([100]);
      device.capture.providePendingPhoto(createJpegBytes({ width: 200, height: PAGE_HEIGHT }));

      await restartApp();
      await pressControl('Subir PDF');

      expect(await getUploadedPageWidths()).toEqual([100, 200]);
    });

    test('keeps its slot when the activity is destroyed during the first photo', async () => {
      device.capture.takePhoto.mockReturnValueOnce(new Promise(() => {}));
      await pressControl(/^Plaza Los Fresnos/);
      await pressControl('Subir Predial');
      await pressControl('Tomar foto');
      device.capture.providePendingPhoto(createJpegBytes());

      await restartApp();
      await pressControl('Subir foto');

      const [{ id }] = await waitForDocuments(admin, 1);
      expect(await getDocument(admin, id)).toMatchObject({
        requestedPropertyId: property.id,
        requestedTypeId: await getTypeId(admin, 'predial'),
      });
    });
  });

  describe('a denied camera', () => {
    beforeEach(async () => {
      device.capture.takePhoto.mockResolvedValue({ isDenied: true, uris: [] });
      await pressControl('Subir documento');
      await pressControl('Tomar foto');
      await screen.findByText('Sin acceso a la cámara');
    });

    test('offers the file picker', async () => {
      device.capture.provideFiles({ 'predial.pdf': createPdfBytes() });

      await pressControl('Elegir archivo');

      expect(await waitForDocuments(admin, 1)).toMatchObject([{ fileName: 'predial.pdf' }]);
    });

    test("links to the phone's settings", async () => {
      await pressControl('Abrir ajustes');

      expect(device.links.openSettings).toHaveBeenCalledTimes(1);
    });
  });
});
