import { leadDaysSchema } from '@lindero/domain/field-schemas';
import { formatCount } from '@lindero/domain/text';
import { View } from 'react-native';
import { z } from 'zod';
import { useEditOrganization } from '../../api/organization.js';
import { usePortfolio } from '../../api/portfolio.js';
import { EditorSheet } from '../../components/EditorSheet.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { Chip } from '../../components/ui/Chip.js';
import { FieldFrame } from '../../components/ui/FieldFrame.js';
import { Notice } from '../../components/ui/Notice.js';
import { useForm } from '../../lib/useForm.js';
import { layoutStyles } from '../../styles/layoutStyles.js';

const COMMON_LEAD_DAYS = [180, 120, 90, 60, 45, 30, 15, 7, 3, 1];

const formSchema = z.object({ defaultLeadDays: leadDaysSchema });

export function LeadDaysSheet({ onClose }) {
  const { defaultLeadDays } = usePortfolio().organization;
  const showToast = useShowToast();
  const editOrganization = useEditOrganization();
  const form = useForm({
    initialValues: { defaultLeadDays },
    schema: formSchema,
    async onSubmit(changes) {
      await editOrganization.mutateAsync(changes);
      showToast({ text: 'Avisos guardados' });
      onClose();
    },
  });
  const { value: leadDays, error, onChange } = form.getFieldProps('defaultLeadDays');
  // The web console can set values that are not among the common ones.
  const choices = [...new Set([...COMMON_LEAD_DAYS, ...form.initialValues.defaultLeadDays])].sort(
    (first, second) => second - first,
  );

  function toggleLeadDay(dayCount) {
    const otherLeadDays = leadDays.filter((otherCount) => otherCount !== dayCount);
    onChange(leadDays.includes(dayCount) ? otherLeadDays : [...leadDays, dayCount]);
  }

  return (
    <EditorSheet
      title="Avisos de vencimiento"
      subtitle="Para toda la empresa"
      form={form}
      submitTitle="Guardar avisos"
      onClose={onClose}
    >
      <FieldFrame label="Con cuánta anticipación avisar" error={error}>
        <View style={layoutStyles.wrappingRow}>
          {choices.map((dayCount) => (
            <Chip
              key={dayCount}
              text={formatCount(dayCount, 'día', 'días')}
              icon={leadDays.includes(dayCount) ? 'checkmark' : 'add'}
              isSelected={leadDays.includes(dayCount)}
              onPress={() => toggleLeadDay(dayCount)}
            />
          ))}
        </View>
      </FieldFrame>
      <Notice text="Un documento queda «por vencer» desde su primer aviso. Los tipos de documento con avisos propios no cambian." />
    </EditorSheet>
  );
}
