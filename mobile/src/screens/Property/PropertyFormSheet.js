import { STATE_ALIASES } from '@lindero/domain/mexican-states';
import {
  newPropertySchema,
  PROPERTY_TYPE_LABELS,
  PROPERTY_TYPES,
} from '@lindero/domain/properties';
import { useNavigation } from '@react-navigation/native';
import { useCreateProperty, useEditProperty } from '../../api/properties.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useDismissOverlays } from '../../components/OverlayProvider.js';
import { SelectField } from '../../components/SelectField.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { ChoiceField } from '../../components/ui/ChoiceField.js';
import { Columns } from '../../components/ui/Columns.js';
import { TextField } from '../../components/ui/TextField.js';
import { PROPERTY_TYPE_ICONS } from '../../constants/icons.js';
import { useForm } from '../../lib/useForm.js';

const TYPE_OPTIONS = PROPERTY_TYPES.map((type) => ({
  value: type,
  label: PROPERTY_TYPE_LABELS[type],
  icon: PROPERTY_TYPE_ICONS[type],
}));
const STATE_OPTIONS = Object.entries(STATE_ALIASES).map(([name, aliases]) => ({
  value: name,
  label: name,
  aliases,
}));

/** Edits `property` or, without one, creates a property. After saving, it closes with the id. */
export function PropertyFormSheet({ property, onClose }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const createProperty = useCreateProperty();
  const editProperty = useEditProperty(property?.id);
  const dismissOverlays = useDismissOverlays();

  function openProperty(propertyId) {
    dismissOverlays();
    navigation.navigate('Property', { propertyId });
  }

  const form = useForm({
    initialValues: Object.fromEntries(
      Object.keys(newPropertySchema.shape).map((field) => [field, property?.[field] ?? '']),
    ),
    schema: newPropertySchema,
    async onSubmit(fields) {
      const { id: propertyId } = await (property ? editProperty : createProperty).mutateAsync(
        fields,
      );
      const action = { title: 'Abrir', onPress: () => openProperty(propertyId) };
      showToast(property ? { text: 'Cambios guardados' } : { text: 'Inmueble agregado', action });
      onClose(propertyId);
    },
  });

  return (
    <EditorSheet
      title={property ? 'Editar inmueble' : 'Nuevo inmueble'}
      form={form}
      submitTitle="Guardar inmueble"
      onClose={onClose}
    >
      <TextField
        label="Nombre"
        placeholder="Como lo llama tu equipo"
        autoCapitalize="words"
        {...form.getTextFieldProps('name', 'street')}
      />
      <ChoiceField label="Tipo" options={TYPE_OPTIONS} {...form.getFieldProps('type')} />
      <TextField
        label="Calle, número y colonia"
        autoCapitalize="words"
        {...form.getTextFieldProps('street', 'municipality')}
      />
      <TextField
        label="Municipio o alcaldía"
        autoCapitalize="words"
        {...form.getTextFieldProps('municipality', 'postalCode')}
      />
      <Columns>
        <SelectField label="Estado" options={STATE_OPTIONS} {...form.getFieldProps('state')} />
        <TextField
          label="Código postal"
          inputMode="numeric"
          maxLength={5}
          {...form.getTextFieldProps('postalCode', 'cadastralKey')}
        />
      </Columns>
      <TextField
        label="Clave catastral (opcional)"
        placeholder="Ayuda a reconocer sus documentos"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getTextFieldProps('cadastralKey')}
      />
    </EditorSheet>
  );
}
