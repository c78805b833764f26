import { decideApproval, requestApproval } from '@lindero/server/modules/approvals/service';
import { addComment } from '@lindero/server/modules/procedures/comment-service';
import { addExpense } from '@lindero/server/modules/procedures/expense-service';
import {
  createProcedure,
  getProcedure,
  transitionProcedure,
} from '@lindero/server/modules/procedures/service';

const PROCEDURES = [
  {
    title: 'Renovar protección civil',
    propertyName: 'Plaza Los Fresnos',
    typeKey: 'proteccion_civil',
    ownerKey: 'member',
    dueOffset: -3,
    costMxn: '18500.00',
    authority: 'Protección Civil de Zapopan',
    stages: ['en_proceso', 'en_espera_autoridad'],
    comment: 'La visita quedó para el martes a las 10.',
  },
  {
    title: 'Refrendo de licencia',
    propertyName: 'Plaza Los Fresnos',
    typeKey: 'licencia_funcionamiento',
    ownerKey: 'otherMember',
    dueOffset: 13,
    costMxn: '8950.00',
    stages: ['en_proceso'],
    approval: { state: 'pending' },
  },
  {
    title: 'Renovar póliza',
    propertyName: 'Nave Apodaca 2',
    typeKey: 'poliza_seguro',
    ownerKey: 'member',
    dueOffset: 28,
    costMxn: '64200.00',
    stages: ['en_proceso'],
    approval: { state: 'approved', note: null },
  },
  {
    title: 'Actualizar avalúo',
    propertyName: 'Torre Niza',
    typeKey: 'avaluo',
    ownerKey: 'admin',
    dueOffset: 49,
    costMxn: '22000.00',
    stages: [],
    expense: { concept: 'Honorarios del avalúo', amountMxn: '22000.00' },
  },
  {
    title: 'Dictamen de uso de suelo',
    propertyName: 'Terreno El Marqués',
    ownerKey: 'otherMember',
    dueOffset: 35,
    costMxn: '31400.00',
    stages: ['en_proceso'],
    approval: { state: 'rejected', note: 'Pide otra cotización al gestor.' },
  },
  {
    title: 'Licencia de apertura',
    propertyName: 'Sucursal Campestre',
    ownerKey: 'admin',
    dueOffset: 7,
    costMxn: '12750.00',
    stages: ['en_proceso', 'en_espera_autoridad'],
  },
  {
    title: 'Constancia de no adeudo de agua',
    propertyName: 'Casa Juriquilla',
    ownerKey: 'member',
    dueOffset: -20,
    costMxn: '640.00',
    stages: ['en_proceso', 'concluido'],
  },
];

export async function seedProcedures(seed) {
  for (const plan of PROCEDURES) {
    const owner = seed.users[plan.ownerKey];
    const procedure = await startProcedure(seed, owner, plan);
    const context = seed.timeline.getContext(-1);
    if (plan.comment) await addComment(context, owner, procedure.id, { text: plan.comment });
    if (plan.expense) await requestExpense(context, owner, procedure, plan.expense);
    if (plan.approval) {
      const { id } = await requestApproval(context, owner, {
        subjectType: 'procedure',
        subjectId: procedure.id,
        targetStage: 'en_proceso',
        approverRole: 'approver',
      });
      if (plan.approval.state !== 'pending')
        await decideApproval(context, seed.users.approver, id, plan.approval);
    }
  }
}

async function startProcedure({ timeline, properties, documents }, owner, plan) {
  const { title, propertyName, typeKey, costMxn, authority } = plan;
  const procedure = await createProcedure(timeline.getContext(-49), owner, {
    title,
    costMxn,
    authority,
    propertyId: properties[propertyName].id,
    kind: typeKey ? 'renovacion' : 'tramite',
    ownerId: owner.id,
    dueOn: timeline.getDate(plan.dueOffset),
    documentIds: typeKey ? [documents[`${propertyName}/${typeKey}`].id] : [],
  });
  for (const [index, stage] of plan.stages.entries()) {
    await transitionProcedure(timeline.getContext(-45 + index * 15), owner, procedure.id, {
      stage,
    });
  }
  return procedure;
}

async function requestExpense(context, owner, procedure, expense) {
  await addExpense(context, owner, procedure.id, expense);
  const { expenses } = await getProcedure(context, owner, procedure.id);
  await requestApproval(context, owner, {
    subjectType: 'expense',
    subjectId: expenses[0].id,
    approverRole: 'approver',
  });
}
