import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getDocument,
} from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  decideApproval,
  listAlertGroups,
  requestApproval,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { buildRenewalFields } from '@lindero/domain/procedures';
import { expect, test } from 'vitest';
import { runDailyAlerts } from '../src/modules/alerts/daily-run.js';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();

test('a licence goes from its alert, through an approved renewal, to vigente', async () => {
  const admin = await createAdmin(server);
  const owner = await createColleague(admin, 'member');
  const approver = await createColleague(admin, 'approver');
  const { id: propertyId } = await createProperty(admin);
  const slot = { propertyId, typeKey: 'licencia_funcionamiento' };
  const getStatusCounts = async () =>
    (await admin.get(`/properties/${propertyId}`)).body.statusCounts;
  await createFiledDocument(admin, { ...slot, expiresOn: '2027-03-31' });

  server.clock.setTime('2027-01-30T08:00:00-06:00');
  await runDailyAlerts(server.context);
  const [expiryAlert] = await listAlertGroups(admin);
  expect(expiryAlert.title).toBe('Licencia de funcionamiento vence en 60 días');

  const renewal = await createProcedure(
    admin,
    buildRenewalFields({
      document: await getDocument(admin, expiryAlert.target.id),
      documentType: { name: 'Licencia de funcionamiento' },
      ownerId: owner.user.id,
      today: '2027-01-30',
    }),
  );
  await requestApproval(owner, { subjectId: renewal.id, amountMxn: '$8,950' });
  const [requestAlert] = await listAlertGroups(approver);
  await decideApproval(approver, requestAlert.target.id);
  expect(await getStatusCounts()).toMatchObject({ vigente: 0, por_vencer: 1 });

  const newLicence = await createFiledDocument(owner, { ...slot, expiresOn: '2028-03-31' });
  const concludedRenewal = await transitionProcedure(owner, renewal.id, 'concluido');

  expect(concludedRenewal.documentIds).toContain(newLicence.id);
  expect(await getStatusCounts()).toMatchObject({ vigente: 1, por_vencer: 0 });
  expect(await listAlertGroups(admin)).toEqual([]);
  expect(await listAlertGroups(owner)).toMatchObject([{ title: 'Aprobaron tu solicitud' }]);
});
