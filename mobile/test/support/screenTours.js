/**
 * Paths that together reach every screen, sheet and dialog. A step is `[action, componentName]`:
 * the name of a control to press or a function of the device, and the component that it shows.
 */
import { TEST_PASSWORD } from '@lindero/dev/testing/fixtures';
import { View } from 'react-native';
import { pressControl, typeText } from './interactions.js';
import { failRequests } from './interceptRequests.js';
import { createJpegBytes } from './uploads.js';

const OPEN_PROPERTY = [/^Plaza Los Fresnos/, 'PropertyScreen'];

export const SIGNED_IN_TOURS = {
  Portafolio: [
    ['Portafolio', 'PortfolioScreen'],
    ['Nuevo inmueble', 'PropertyFormSheet'],
    [/^Estado:/, 'OptionSheet'],
    ['Jalisco', 'EditorSheet'],
    ['Cerrar', 'ConfirmDialog'],
  ],
  Inmueble: [
    OPEN_PROPERTY,
    [/^Escritura/, 'MenuSheet'],
    ['Marcar «No aplica»', 'NotApplicableSheet'],
    ['Cerrar', 'PropertyScreen'],
    ['Opciones del inmueble', 'MenuSheet'],
    ['Documentos requeridos', 'RequirementsSheet'],
  ],
  Documento: [
    OPEN_PROPERTY,
    [/^Predial/, 'DocumentScreen'],
    ['Opciones del documento', 'MenuSheet'],
    ['Editar datos', 'ReviewSheet'],
    ['Ver el archivo', 'FullScreenViewer'],
  ],
  Subir: [
    ['Subir documento', 'SourceSheet'],
    [denyCamera, 'CameraDeniedSheet'],
    ['Cerrar', 'PortfolioScreen'],
    ['Subir documento', 'SourceSheet'],
    [takePhotoOffline, 'CaptureEditor'],
    ['Subir foto', 'UploadSheet'],
    ['Cerrar', 'PortfolioScreen'],
    ['Subir documento', 'SourceSheet'],
    ['Ver cargas', 'UploadsScreen'],
  ],
  Trámites: [
    ['Trámites', 'ProceduresScreen'],
    ['Nuevo trámite', 'NewProcedureSheet'],
    [openIosCalendar, 'CalendarSheet'],
  ],
  Trámite: [
    ['Trámites', 'ProceduresScreen'],
    [/^Dictamen/, 'ProcedureScreen'],
    ...openEachSheet('ProcedureScreen', [
      ['Editar trámite', 'EditProcedureSheet'],
      ['Avanzar etapa', 'AdvanceStageSheet'],
      ['Solicitar aprobación', 'RequestApprovalSheet'],
      ['Vincular documentos', 'LinkDocumentsSheet'],
      ['Agregar gasto', 'ExpenseSheet'],
      ['Cancelar trámite', 'CancelProcedureSheet'],
    ]),
  ],
  Aprobaciones: [
    [/^Aprobaciones/, 'ApprovalsScreen'],
    [/^Rechazar/, 'RejectionSheet'],
  ],
  Alertas: [
    [/^Alertas/, 'AlertsScreen'],
    [/^2 prediales/, 'AlertGroupScreen'],
    ['Regresar', 'AlertsScreen'],
    [/^Solicitud por aprobar/, 'ApprovalScreen'],
  ],
  Reportes: [
    ['Reportes', 'ReportsScreen'],
    [/^Faltantes:/, 'ReportSlotsScreen'],
    ['Regresar', 'ReportsScreen'],
    [/trámites abiertos/, 'OpenProceduresScreen'],
  ],
  Revisiones: [
    ['Reportes', 'ReportsScreen'],
    ['Ver todas las revisiones', 'ReviewsScreen'],
    ['Nueva revisión', 'NewReviewSheet'],
    ['Cerrar', 'ReviewsScreen'],
    [/^Compra/, 'ReviewScreen'],
    ['Opciones de la revisión', 'MenuSheet'],
    ...openEachSheet('ReviewScreen', [
      ['Editar revisión', 'EditReviewSheet'],
      ['Agregar punto', 'ItemFormSheet'],
      [exportOffline, 'ExportSheet'],
    ]),
  ],
  Preguntar: [
    ['Preguntar', 'ChatScreen'],
    ['Repositorio legal', 'LegalChat'],
    ['Leyes incluidas', 'StatutesScreen'],
    [/Constitución/, 'LegalSourceScreen'],
  ],
  Ajustes: [
    ['Ajustes', 'SettingsScreen'],
    [/^Avisos de vencimiento/, 'LeadDaysSheet'],
    ['Cerrar', 'SettingsScreen'],
    [/^Papelera/, 'TrashScreen'],
  ],
};

/** Starts with the email of an account already typed. */
export const SIGN_IN_TOUR = [
  ['Recibir un enlace por correo', 'CodeForm'],
  ['Usar mi contraseña', 'SignInScreen'],
  [signInWithoutSnapshot, 'FirstSyncScreen'],
];

function openEachSheet(screenName, steps) {
  return steps.flatMap((step) => [step, ['Cerrar', screenName]]);
}

function denyCamera(device) {
  device.capture.takePhoto.mockResolvedValueOnce({ isDenied: true, uris: [] });
  return pressControl('Tomar foto');
}

async function takePhotoOffline(device) {
  await device.network.setIsConnected(false);
  device.capture.provideCameraPhoto(createJpegBytes());
  await pressControl('Tomar foto');
}

function openIosCalendar(device) {
  Object.assign(device.datePicker, { openDialog: undefined, Calendar: () => <View /> });
  return pressControl(/^Fecha límite/);
}

async function exportOffline(device) {
  await device.network.setIsConnected(false);
  await pressControl('Exportar ZIP');
}

async function signInWithoutSnapshot(device) {
  failRequests(device, /^GET \/sync/);
  await typeText('Contraseña', TEST_PASSWORD);
  await pressControl('Entrar');
}
