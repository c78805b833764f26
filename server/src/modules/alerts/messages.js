/**
 * `content` is `{ user, groups, groupCount, expiredCount }`. `groups` are described, most urgent
 * first, and can be fewer than `groupCount`.
 */
import { formatCount } from '@lindero/domain/text';

export function buildEmail({ user, groups, groupCount, expiredCount }) {
  const omittedCount = groupCount - groups.length;
  const paragraphs = [
    `Hola, ${user.displayName}:`,
    'Esto requiere tu atención:',
    groups.map(({ title, subtitle }) => `• ${title}\n  ${subtitle}`).join('\n'),
    omittedCount > 0 && `Hay ${formatAdditionalAlerts(omittedCount)} en la app.`,
    expiredCount > 0 && formatExpiredCount(expiredCount),
    'Abre Lindero en tu teléfono para ver el detalle.',
  ];
  const subjectSuffix = groupCount > 1 ? ` y ${formatAdditionalAlerts(groupCount - 1)}` : '';
  return {
    to: user.email,
    subject: `Lindero: ${groups[0].title}${subjectSuffix}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** `data` holds only strings, as FCM requires. */
export function buildPush({ user, groups: [firstGroup], groupCount, expiredCount }) {
  const lines = [
    firstGroup.subtitle,
    groupCount > 1 && `Tienes ${formatAdditionalAlerts(groupCount - 1)}.`,
    expiredCount > 0 && formatExpiredCount(expiredCount),
  ];
  const target = groupCount > 1 ? { type: 'inbox', id: '' } : firstGroup.target;
  return {
    title: firstGroup.title,
    body: lines.filter(Boolean).join('\n'),
    data: { userId: user.id, targetType: target.type, targetId: target.id },
  };
}

function formatAdditionalAlerts(alertCount) {
  return `${formatCount(alertCount, 'alerta', 'alertas')} más`;
}

function formatExpiredCount(expiredCount) {
  return `El portafolio tiene ${formatCount(expiredCount, 'documento vencido', 'documentos vencidos')}.`;
}
