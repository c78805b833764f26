/** Phrases that several types use. */
import { compilePhrases } from '../parsers/phrases.js';

export const PAID_TOTAL_LABEL = compilePhrases(
  /(total|importe|monto|cantidad|neto|cuota) (total )?(pagad|cobrad|recibid|cubiert|abonad|enterad|liquidad|aplicad)[oa]/,
  /(total|importe|monto) del? (pago|cobro|recibo|la operacion)|pago (total|recibido)|pagaste/,
  /abonaste|^recibimos$|bueno por|cargo a (su|tu) (tarjeta|cuenta)|\bsu pago(?! anterior)/,
);

/** Like each list of amount labels here, in order of preference. */
export const EXPLICIT_TOTAL_LABELS = [
  PAID_TOTAL_LABEL,
  compilePhrases(
    /(total|neto|importe|monto|cantidad) (neto )?(a|por) pagar|^a pagar$|gran total/,
    /total (neto|general)|(importe|monto|cargo|costo) (total|neto)/,
  ),
  compilePhrases(
    /(?<!sub-?|sub\s|valor\s|superficie\s)total(?! (de )?(descuento|recargo|impuestos tras))/,
    /\bneto\b|^suma$/,
  ),
];

export const TOTAL_LABELS = [
  ...EXPLICIT_TOTAL_LABELS,
  compilePhrases(
    /la (cantidad|suma) de|pago (aplicado|exitoso|realizado|aprobado|por|de)|pagad[oa]/,
    /\bpago\b|cubrio/,
  ),
  /importe|monto/,
];

export const PAID_FEE_LABEL = compilePhrases(
  /total de derechos|derechos (pagados|cubiertos|causados|enterados)/,
  /(pago|importe|monto|costo) (total )?de (los )?derechos/,
);

export const FEE_LABELS = [
  PAID_FEE_LABEL,
  ...EXPLICIT_TOTAL_LABELS,
  compilePhrases(
    /derechos|costo(?! (total )?(estimado|aproximado|de (la )?(obra|repar|constr)))|cuota/,
    /tarifa|arancel|cubrio|\bpago\b|pag(ad[oa]|aron)|entero|cubiert[oa]|^importe$|^recibo$|recibo\b.{0,20}\bpor$/,
  ),
  /importe/,
];

export const PAYMENT_DATE_LABELS = [
  /(fecha|dia|\bf\.)( y hora)? (del? )?(la )?(pago|cobro|operacion|transaccion|aplicacion|movimiento|deposito|recaudacion|abono)/,
  /pagad[oa]|pagaste|cobrad[oa]|liquidad[oa]|se pago/,
  /pago (recibido|aplicado|realizado|efectuado|exitoso|aprobado|registrado|acreditado)/,
  /certificacion de (pago|caja)|\bcaja|\bcajer[oa]|\bsuc(ursal|\b)|recibid[oa]|operado/,
];

export const RECEIPT_NUMBER_LABELS = [
  compilePhrases(
    /(folio|numero|no|num) del? (recibo|pago|comprobante|boleta)/,
    /recibo( oficial| electronico| de (pago|caja|ingresos?))?|serie (y )?(folio|numero)/,
    /comprobante( de (caja|pago))?|boleta/,
  ),
  /folio( de [a-z]+| interno)?|factura/,
  /operacion|transaccion|ticket|movimiento|confirmacion/,
  /referencia/,
];

export const OWNER_LABEL =
  /(nombre del )?(propietari[oa]|titular( registral)?|contribuyente)|a nombre de/;
export const LAND_AREA_LABEL =
  /(superficie|sup|area)( total)?( del?)?( terreno| predio| lote)?|terreno/;
export const BUILT_AREA_LABEL = compilePhrases(
  /(superficie|sup|area)( total)? (de |por |a )?(constru(ida|ccion|ir)|const\b|autorizada|ampliar)/,
  /construccion(es)?/,
);
export const REGISTRY_FOLIO_LABEL =
  /folio (real( electronico)?|electronico|inmobiliario|registral)/;
export const RESULT_LABEL = /resultado|resolucion|sentido( del dictamen)?|conclusion|resulta/;
export const ENGINEER_LABEL = compilePhrases(
  /(director|perito)a? responsable( de (la )?obra)?|d r o\b/,
  /corresponsable( en seguridad estructural)?|responsable( tecnico)?|perito/,
);
