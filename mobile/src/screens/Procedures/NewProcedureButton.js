import { useCurrentUser } from '../../api/portfolio.js';
import { Button } from '../../components/ui/Button.js';
import { useStartProcedure } from './useStartProcedure.js';

/** Without `propertyId`, the form asks for the property. */
export function NewProcedureButton({ propertyId, ...buttonProps }) {
  const user = useCurrentUser();
  const startProcedure = useStartProcedure();
  const initialFields = {
    propertyId,
    title: '',
    kind: 'tramite',
    ownerId: user.id,
    dueOn: null,
    costMxn: '0.00',
  };
  return (
    <Button
      title="Nuevo trámite"
      icon="add"
      onPress={() => startProcedure(initialFields)}
      {...buttonProps}
    />
  );
}
