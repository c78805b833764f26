import { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
import { usePortfolio } from '../../../api/portfolio.js';
import { SelectField } from '../../../components/SelectField.js';
import { Checkbox } from '../../../components/ui/Checkbox.js';
import { usePropertyOptions } from '../../../lib/propertyOptions.js';
import { SourceHint } from './SourceHint.js';
import { Suggestions } from './Suggestions.js';
import { UnknownPropertyPrompt } from './UnknownPropertyPrompt.js';

export function SlotFields({ document, form, cadastralKeyOffer }) {
  const { documentTypes } = usePortfolio();
  const { sources, candidates } = document;
  const isFiled = document.version !== null;
  const propertyField = form.getFieldProps('propertyId');
  const isPropertyUnknown =
    !propertyField.value && !document.propertyId && !document.requestedPropertyId;
  const propertyOptions = usePropertyOptions();
  const typeOptions = documentTypes.map(({ id, name, key }) => ({
    value: id,
    label: name,
    icon: getDocumentTypeIcon(key),
  }));

  return (
    <>
      <SuggestingField
        label="Inmueble"
        options={propertyOptions}
        readId={document.propertyId}
        source={sources.propertyId}
        candidateIds={isFiled ? [] : [document.requestedPropertyId, ...candidates.propertyIds]}
        {...propertyField}
      />
      {isPropertyUnknown && <UnknownPropertyPrompt onCreated={propertyField.onChange} />}
      {cadastralKeyOffer && <Checkbox {...cadastralKeyOffer} />}
      <SuggestingField
        label="Tipo de documento"
        options={typeOptions}
        readId={document.typeId}
        source={sources.typeId}
        candidateIds={isFiled ? [] : [document.requestedTypeId, ...candidates.typeIds]}
        {...form.getFieldProps('typeId')}
      />
    </>
  );
}

/** `source` explains `readId`, the value that the document came with. */
function SuggestingField({ readId, source, candidateIds, ...selectProps }) {
  const { options, value, onChange } = selectProps;
  const suggestions = [...new Set([readId, ...candidateIds])]
    .filter((id) => id !== null && id !== value)
    .flatMap((id) => options.find((option) => option.value === id) ?? []);
  return (
    <SelectField
      {...selectProps}
      footer={
        <>
          {value === readId && <SourceHint source={source} />}
          <Suggestions
            title={value === null ? 'Puede ser' : 'O bien'}
            options={suggestions}
            onChoose={onChange}
          />
        </>
      }
    />
  );
}
