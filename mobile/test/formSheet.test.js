/** What every form in a sheet shares, checked on the form of a new property. */
import { createAdmin } from '@lindero/dev/testing/fixtures';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { pressControl, typeText } from './support/interactions.js';
import { failRequests, holdRequests, interceptRequests } from './support/interceptRequests.js';
import { fillPropertyForm } from './support/propertyForm.js';
import { renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

let device;

beforeEach(async () => {
  device = await renderSignedInApp(await createAdmin(server));
});

describe('an empty form', () => {
  beforeEach(() => pressControl('Nuevo inmueble'));

  test('reports an invalid field under the field and above the submit button', async () => {
    await pressControl('Guardar inmueble');

    expect(await screen.findByText('El código postal tiene 5 dígitos')).toBeOnTheScreen();
    expect(screen.getByText('Revisa los campos marcados')).toBeOnTheScreen();
  });

  test('finds a state by its abbreviation', async () => {
    await pressControl(/^Estado:/);

    await typeText('Buscar', 'cdmx');

    expect(screen.getByRole('radio')).toHaveTextContent('Ciudad de México');
  });

  test('asks before discarding changes', async () => {
    await typeText('Nombre', 'Torre Niza');

    await pressControl('Cerrar');

    expect(await screen.findByText('¿Descartar los cambios?')).toBeOnTheScreen();
  });
});

describe('the keyboard', () => {
  const getKeyboardAvoidingView = () => screen.UNSAFE_getByProps({ behavior: 'padding' });
  const getScrollView = () => within(getKeyboardAvoidingView()).UNSAFE_getByType(ScrollView);

  beforeEach(() => pressControl('Nuevo inmueble'));

  test('moves the focus to the next text field with the return key', () => {
    const labels = screen.UNSAFE_getAllByType(TextInput).map((input) => input.props['aria-label']);
    const { focus } = TextInput.prototype;
    focus.mockClear();

    for (const label of labels) fireEvent(screen.getByLabelText(label), 'submitEditing');

    expect(focus.mock.contexts.map((input) => input.props['aria-label'])).toEqual(labels.slice(1));
  });

  test('raises the submit button, which does not scroll with the fields', () => {
    expect(within(getKeyboardAvoidingView()).getByText('Guardar inmueble')).toBeOnTheScreen();
    expect(within(getScrollView()).queryByText('Guardar inmueble')).toBeNull();
  });

  test('scrolls the sheet to the label of the focused field', () => {
    const focusedInput = { measureLayout: (content, onMeasure) => onMeasure(0, 400) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
    const [, handleKeyboardDidShow] = KeyboardEvents.addListener.mock.lastCall;

    handleKeyboardDidShow();

    expect(getScrollView().instance.scrollTo).toHaveBeenLastCalledWith({ y: 352 });
  });
});

describe('a filled form', () => {
  beforeEach(() => fillPropertyForm());

  test('keeps its input when saving requires a connection', async () => {
    await device.network.setIsConnected(false);

    await pressControl('Guardar inmueble');

    await screen.findByText('Requiere conexión');
    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Torre Niza');
  });

  test('stays open while saving, and so shows a failure', async () => {
    failRequests(device, /^POST \/properties/);
    const releaseRequests = holdRequests(device, /^POST \/properties/);
    await pressControl('Guardar inmueble');

    await pressControl('Cerrar');
    releaseRequests();

    expect(await screen.findByText(/^No pudimos conectar/)).toBeOnTheScreen();
  });

  test('reports a save whose refetch loses the connection', async () => {
    interceptRequests(device, /^GET \/sync/, async () => {
      await device.network.setIsConnected(false);
      throw new Error('Connection lost');
    });

    await pressControl('Guardar inmueble');

    expect(await screen.findByText('Inmueble agregado')).toBeOnTheScreen();
  });

  test.each([
    ['screen', /^Torre Niza/],
    ['sheet', 'Subir documento'],
  ])('moves its toast to the next %s', async (destination, controlName) => {
    await pressControl('Guardar inmueble');
    await screen.findByText('Inmueble agregado');

    await pressControl(controlName);

    expect(screen.getByText('Inmueble agregado', { includeHiddenElements: true })).toBeVisible();
  });
});
