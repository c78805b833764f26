import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { createReview } from '@lindero/dev/testing/review-fixtures';
import { createProcedure, requestApproval } from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { isHiddenFromAccessibility, screen, waitFor, within } from '@testing-library/react-native';
import { pressControl } from './support/interactions.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

const PROPERTY = /^Plaza Los Fresnos/;
const DOCUMENT = [PROPERTY, /^Predial/];

/** Each screen, with the controls that lead to it from Portafolio. */
const SCREEN_PATHS = {
  Portafolio: [],
  'Nuevo inmueble': ['Nuevo inmueble'],
  Inmueble: [PROPERTY],
  Documento: DOCUMENT,
  'Editar datos': [...DOCUMENT, 'Opciones del documento', 'Editar datos'],
  Subir: ['Subir documento'],
  Trámites: ['Trámites'],
  'Nuevo trámite': ['Trámites', 'Nuevo trámite'],
  Trámite: ['Trámites', /^Refrendo/],
  Aprobaciones: [/^Aprobaciones/],
  Alertas: [/^Alertas/],
  Reportes: ['Reportes'],
  Revisión: ['Reportes', /^Compra/],
  Preguntar: [/^Preguntar/],
  Ajustes: ['Ajustes'],
};

let admin;

beforeAll(async () => {
  admin = await createAdmin(server);
  const member = await createColleague(admin, 'member');
  const { id: propertyId } = await createProperty(admin);
  await createFiledDocument(admin, {
    propertyId,
    typeKey: 'predial',
    expiresOn: addDays(getToday(new Date()), 20),
  });
  await requestApproval(member, { subjectId: (await createProcedure(member, { propertyId })).id });
  await createReview(admin, { propertyId, checklistKey: 'compra' });
});

function isControl(element) {
  const { onClick, onPress, onChangeText, onChange } = element.props;
  const isInteractive = Boolean(onClick ?? onPress ?? onChangeText ?? onChange);
  return typeof element.type === 'string' && isInteractive && !isHiddenFromAccessibility(element);
}

function describeControl(element) {
  const { props } = element;
  return {
    role: element.type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label:
      props['aria-label'] ??
      props.accessibilityLabel ??
      within(element).queryAllByText(/\w/)[0]?.props.children,
  };
}

test.each(Object.entries(SCREEN_PATHS))(
  'every control of %s has a role and a label',
  async (screenName, controlNames) => {
    await renderSignedInApp(admin);
    for (const name of controlNames) await pressControl(name, /button|tab$/);
    await waitFor(() => expect(screen.queryAllByLabelText('Cargando').length).toBe(0));

    const controls = screen.root.findAll(isControl).map(describeControl);

    expect(controls.length).toBeGreaterThan(1);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);
