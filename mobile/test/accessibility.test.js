import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { createReview } from '@lindero/dev/testing/review-fixtures';
import {
  createProcedure,
  requestApproval,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { isHiddenFromAccessibility, screen, waitFor, within } from '@testing-library/react-native';
import { pressControl, typeText } from './support/interactions.js';
import { renderApp, renderSignedInApp } from './support/renderApp.js';
import { SIGN_IN_TOUR, SIGNED_IN_TOURS } from './support/screenTours.js';
import { server } from './support/servers.js';

const SCREEN_OR_OVERLAY_PATTERN = /^[A-Z]\w+(Screen|Sheet|Dialog|Editor|Viewer)$/;

let admin;

beforeAll(async () => {
  admin = await createAdmin(server);
  const member = await createColleague(admin, 'member');
  const propertyId = await createPropertyWithExpiringPredial('Plaza Los Fresnos');
  await createPropertyWithExpiringPredial('Torre Niza');
  const ownProcedure = await createProcedure(admin, { propertyId, title: 'Dictamen' });
  await transitionProcedure(admin, ownProcedure.id, 'en_proceso');
  await requestApproval(member, { subjectId: (await createProcedure(member, { propertyId })).id });
  for (const name of ['Primera', 'Segunda', 'Tercera'])
    await createReview(admin, { propertyId, name });
  await createReview(admin, { propertyId, checklistKey: 'compra' });
});

async function createPropertyWithExpiringPredial(name) {
  const { id: propertyId } = await createProperty(admin, { name });
  const expiresOn = addDays(getToday(new Date()), 20);
  await createFiledDocument(admin, { propertyId, typeKey: 'predial', expiresOn });
  return propertyId;
}

function waitUntilLoaded(componentName) {
  return waitFor(() => {
    expect(screen.root.findAll(({ type }) => type.name === componentName).length).not.toBe(0);
    expect(screen.queryAllByLabelText('Cargando').length).toBe(0);
  });
}

function isControl(element) {
  if (typeof element.type !== 'string') return false;
  const { onClick, onPress, onChangeText, onChange } = element.props;
  return (
    Boolean(onClick ?? onPress ?? onChangeText ?? onChange) && !isHiddenFromAccessibility(element)
  );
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

/** Returns the controls that are visible after each of `steps`. */
async function collectControls(device, steps) {
  const controls = [];
  for (const [action, componentName] of steps) {
    await (typeof action === 'function'
      ? action(device)
      : pressControl(action, /^(button|tab|radio)$/));
    await waitUntilLoaded(componentName);
    const elements = screen.root.findAll(isControl);
    controls.push(...elements.map((element) => ({ componentName, ...describeControl(element) })));
  }
  return controls;
}

function expectRolesAndLabels(controls) {
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

test.each(Object.entries(SIGNED_IN_TOURS))(
  'every control of %s has a role and a label',
  async (tourName, steps) => {
    const device = await renderSignedInApp(admin);

    expectRolesAndLabels(await collectControls(device, steps));
  },
);

test('every control of the sign-in has a role and a label', async () => {
  const device = renderApp();
  await typeText('Correo', admin.user.email);

  expectRolesAndLabels(await collectControls(device, SIGN_IN_TOUR));
});

test('the tours reach the file of every screen, sheet and dialog', () => {
  const componentNames = readdirSync(path.join(__dirname, '../src'), { recursive: true })
    .map((filePath) => path.basename(filePath, '.js'))
    .filter((name) => SCREEN_OR_OVERLAY_PATTERN.test(name));

  const steps = [...SIGN_IN_TOUR, ...Object.values(SIGNED_IN_TOURS).flat()];
  const reachedNames = steps.map(([, componentName]) => componentName);

  expect(componentNames.filter((name) => !reachedNames.includes(name))).toEqual([]);
});
