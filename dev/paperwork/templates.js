const MAROON = '#7A2440';
const GREEN = '#1F5B45';
const NAVY = '#1D3B66';

/** Invented wording for sample documents. A template without `issuer` is the municipality's. */
export const PAPERWORK_TEMPLATES = {
  escritura: {
    issuer: 'Notaría Pública Número 58',
    office: 'Lic. Aurelio Montemayor Ibarra',
    title: 'Primer testimonio de la escritura pública de compraventa',
    color: NAVY,
    referenceLabel: 'Escritura número',
    amountLabel: 'Precio de la operación',
    body: 'Ante mí, notario público en ejercicio, comparecen la parte vendedora y la parte compradora para otorgar el contrato de compraventa del inmueble descrito, con la superficie, medidas y colindancias que constan en el protocolo a mi cargo. Doy fe.',
  },
  predial: {
    office: 'Tesorería Municipal',
    title: 'Recibo oficial de pago del impuesto predial',
    color: MAROON,
    issueLabel: 'Fecha de pago',
    amountLabel: 'Total pagado',
    hasFiscalYear: true,
    body: 'Este recibo ampara el pago anual del impuesto predial del inmueble descrito. Consérvelo para cualquier aclaración ante la Tesorería.',
  },
  uso_suelo: {
    office: 'Dirección de Desarrollo Urbano',
    title: 'Dictamen de uso de suelo',
    color: GREEN,
    body: 'Conforme a la zonificación del programa de desarrollo urbano vigente, el uso solicitado para el predio es compatible y se dictamina procedente.',
  },
  licencia_funcionamiento: {
    office: 'Dirección de Padrón y Licencias',
    title: 'Licencia de funcionamiento',
    color: MAROON,
    body: 'Se autoriza el funcionamiento del establecimiento con el giro y el horario registrados en el padrón municipal. Esta licencia debe permanecer en un lugar visible.',
  },
  proteccion_civil: {
    office: 'Coordinación Municipal de Protección Civil',
    title: 'Visto bueno de protección civil',
    color: '#9A4A12',
    body: 'Realizada la visita de verificación, el inmueble cumple con las medidas de seguridad: extintores, señalización, rutas de evacuación y programa interno.',
  },
  poliza_seguro: {
    issuer: 'Seguros Cordillera, S.A. de C.V.',
    office: 'Ramo de daños',
    title: 'Carátula de póliza de seguro',
    color: NAVY,
    referenceLabel: 'Número de póliza',
    amountLabel: 'Prima total',
    body: 'La compañía asegura el edificio y sus contenidos contra incendio, terremoto, fenómenos hidrometeorológicos y responsabilidad civil, con los deducibles de las condiciones generales.',
  },
  contrato_arrendamiento: {
    issuer: 'Grupo Altamar, S.A. de C.V.',
    office: 'Dirección Jurídica',
    title: 'Contrato de arrendamiento',
    color: NAVY,
    amountLabel: 'Renta mensual',
    body: 'El arrendador concede al arrendatario el uso y goce temporal del inmueble. La renta se pagará por mensualidades adelantadas y queda prohibido subarrendar.',
  },
  avaluo: {
    issuer: 'Valuadores del Centro, S.C.',
    office: 'Unidad de valuación',
    title: 'Avalúo comercial',
    color: GREEN,
    amountLabel: 'Valor concluido',
    body: 'El perito valuador determinó el valor comercial del inmueble con los enfoques físico, de mercado y de capitalización de rentas.',
  },
};
