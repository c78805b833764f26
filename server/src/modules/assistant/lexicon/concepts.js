/**
 * Phrases by meaning, in the notation of `patterns.js`. A meaning is one or more terms, each
 * written `tag` or `tag:value`. The longest phrase at a position wins.
 */

const EXPIRE = '(vence|vencen|venza|venzan|vencer|vencerse|caducar|expirar|caduque|expire)';
const APPROVE = '(aprobar|autorizar|firmar|palomear|validar|liberar|decidir)';
const APPROVAL = '(aprobacion|autorizacion|firma|visto bueno|vobo|vo bo|ok|luz verde|decision)';
const AWAITING = '(espera|esperan|esperando|esperamos|en espera|a espera|pendiente[s])';
const AUTHORITY = '(autoridad[es]|gobierno|municipio|ayuntamiento|alcaldia|dependencia|ventanilla)';
const AMOUNT = '(monto|importe|costo|precio|valor|prima|cantidad|pago)';
const GOES =
  '(va|van|vamos|anda|andan|andamos|esta|estan|estamos|sigue|siguen|quedo|viene|encuentra)';

const NOUNS = {
  'noun:document': `documento[s], documentacion, documental, papel[es], papeleo, papeleria,
    papelito[s], archivo[s]`,
  'noun:certificate': `recibo[s], boleta[s], comprobante[s], certificado[s], constancia[s]`,
  'noun:file': 'expediente[s], carpeta[s]',
  'noun:procedure': `tramite[s], gestion[es], procedimiento[s], proceso[s], tarea[s], asunto[s],
    chamba[s], [carga] trabajo, tramite[s] (y|o) renovacion[es], renovaciones (y|o) tramites`,
  'noun:procedure stage:open': 'en tramite, tramitando[se], gestionando[se]',
  'noun:procedure kind:renovacion': `[tramite[s]] renovacion[es], refrendo[s], revalidacion[es]`,
  'noun:procedure kind:renovacion stage:open': `renovando[se], refrendando, revalidando,
    en [proceso|tramite] renovacion`,
  'ask:amount noun:procedure kind:renovacion': `cuanto (cuesta|sale|costara|costo|va a (costar|salir))
    (renovar|refrendar|revalidar), costo (renovar|refrendar|revalidar)`,
  'noun:approval': `aprobacion[es], autorizacion[es], ${APPROVE}[l@|le|se], aprueb(e|en|an),
    autoric(e|en), (falta|faltan|sin|pendiente[s]) [por] ${APPROVE}[se], dar[le|les] ${APPROVAL},
    (${AWAITING}|falta|requiere[n]|necesita[n]|para|a) ${APPROVAL}, vistos buenos pendientes, firmas,
    bandeja`,
  'noun:approval self': `mi[s] ${APPROVAL}, apruebo, yo (firme|decida|autorizo),
    me falta[n] [por] ${APPROVE}, no he (aprobado|autorizado|firmado),
    (${AWAITING}|falta[n]|sin) mi ${APPROVAL}, (espera|esperan|esperando) (por|a) mi`,
  'noun:request': 'solicitud[es], peticion[es]',
  'noun:review': `revision[es], due diligence[s], diligence, duediligence, dd, debida diligencia,
    checklist[s], check list, lista (verificacion|cotejo), diligencia[s]`,
  'noun:item': 'punto[s], item[s], partida[s], rubro[s], reactivo[s], casilla[s], pasos',
  reviewPurpose: `auditoria[s], venta, compra, compraventa, credito, financiamiento, adquisicion,
    refinanciamiento`,
};

const STATUSES = {
  'status:vencido': `vencid@, caducad@, caduc(o|os|as), expirad@, vencio, vencieron, caducaron, expiro,
    expiraron, fenecid@, tronad@, trono, tronaron, (fuera|pasad@|paso|pasaron) (vigencia|vencimiento),
    ya no [esta|estan|este|esten|es|son] (vigente[s]|valid@|sirve[n]|vale[n]), sin vigencia,
    ya no tiene[n] (vigencia|validez), (perdio|perdieron|acabo|acabaron|termino) vigencia,
    ya (valio|valieron), desactualizad@, (vigencia|fecha) (pasada|terminada), (ya|que) caduco, (en|semaforo) rojo, (sin|falta[n] [por]|no hemos|no ha[n]) (pagar|pagado),
    pendiente[s] (pago|pagar), debemos, debe[n], dejamos vencer, (vigencia|fecha) (vencida|expirada)`,
  'status:late': `atrasad@, retrasad@, demorad@, rezagad@, atraso[s], retraso[s], demora, rezago, tarde,
    (atrasaron|retrasaron), fuera (tiempo|plazo|fecha), a destiempo, desfasad@, colgad@, pasad@, pasaron, (ya|se) paso,
    [ya] (pasad@|paso|pasaron|rebaso|rebasaron|excedieron) (fecha [limite|compromiso|entrega]|plazo|tiempo|limite),
    (fecha [limite|compromiso]|plazo) [ya] (pasad@|paso|rebasad@)`,
  'status:onTime': '(a|en) tiempo [y forma], (dentro|en) plazo',
  'status:por_vencer': `por (vencer|vencerse|caducar|expirar|tronar|acabarse),
    (proximos|proximas|cercan@|prontos) a (vencer|vencerse|caducar|expirar), (en|semaforo) amarillo, por (terminarse|fenecer), vigencia por (terminar|acabar|concluir),
    (esta|este|tiene|tienen|algo|hay) proxim@ a (vencer|vencerse|caducar|expirar), proximos vencimientos,
    (cerca|a punto|a nada|casi|ya mero) ${EXPIRE}, vencimientos (proximos|cercanos)`,
  'status:soon':
    'pronto, proximamente, en breve, (proximos|estos|pocos) dias, proximas (semanas|fechas), a corto plazo',
  'status:faltante': `faltante[s], falta[n], falte[n], faltando, faltaria[n], faltaba[n], hueco[s],
    incomplet@, ausente[s], (sin|por|falta[n] [por]|pendiente[s] [por]) (subir|cargar|entregar|conseguir|integrar)[le|les],
    no (hemos|ha|han|he|esta|estan) (subid@|cargad@|entregad@|conseguido|integrado),
    falta[n] para (completar|estar complet@|tener completo)`,
  'status:vigente':
    'vigente[s], valid@, en vigor, en verde, actualizad@, (todavia|aun) (no (vence|vencen|caduca|caducan)|sirve[n]|tiene[n] vigencia)',
  'status:compliant': 'en regla, al corriente, al dia, en orden, al 100 [%], cumple[n], todo bien',
  'status:complete': 'complet@',
  'status:problem': `problema[s], bronca[s], irregular[es], irregularidad[es], mal, en riesgo, focos rojos,
    incumplimiento[s], incumple[n], fuera regla, regularizar`,
  'status:pending':
    'pendiente[s], (falta[n]|queda[n]) [por] (hacer|revisar|cubrir), por hacer, resta[n]',
  'status:renewable': `[falta[n] [por]|pendiente[s] [por]|debemos|debe[n]|urge|toca]
    (renovar|refrendar|revalidar|actualizar)[se|l@]`,
};

const STAGES = {
  'stage:open': `abiert@, activ@, en (curso|marcha|progreso), viv@, corriendo, andando, inconclus@,
    (sin|por|falta[n] [por]|pendiente[s] [por]) (concluir|terminar|cerrar|acabar|resolver|completar)`,
  'stage:borrador': `borrador[es], (sin|por) (iniciar|empezar|arrancar), draft,
    no (ha|han|hemos) (iniciado|empezado|arrancado|ingresado|metido), (sin|por) ingresar, no (arranca[n]|empieza[n]|inicia[n])`,
  'stage:en_proceso': 'en proceso',
  'stage:en_espera_autoridad': `en espera, ${AWAITING} [respuesta|resolucion] [a|al|por|con|por parte] ${AUTHORITY},
    ${AWAITING} (respuesta|resolucion), [atorad@|detenid@|parad@] (con|ante|en manos|lado) ${AUTHORITY},
    (atorad@|detenid@|parad@) (en|por) ${AUTHORITY}, depende[n] ${AUTHORITY}, autoridad[es], ingresad@, ingresamos,
    en revision [con|por|en] ${AUTHORITY}, esperando,
    ${AWAITING} [a] que (responda|conteste|resuelva) ${AUTHORITY}, atorad@, detenid@,
    ${AWAITING} [a] que ${AUTHORITY} (responda|conteste|resuelva),
    no (ha (respondido|contestado|resuelto)|responde|contesta|resuelve) ${AUTHORITY}`,
  'stage:en_aprobacion': 'en [etapa|fase|proceso] (aprobacion|autorizacion)',
  'stage:concluido': `concluid@, terminad@, finalizad@, completad@, acabad@, resuelt@, hech@, list(o|os|as),
    (conclu|resolv)(yo|yeron|imos|io|ieron), (termin|finaliz|acab|complet|cerr)(aron|amos), cerrad@, cerro,
    ya (quedo|quedaron|termino|acabo|salio|salieron), cumplid@, cumpli(o|eron|mos), palomead@, palomea(ron|mos), cubiert@, atendid@`,
  'stage:cancelado':
    'cancelad@, cancel(o|aron|amos), anulad@, descartad@, se (cayo|cayeron), tumb(aron|amos), (dad@|dieron|dimos) baja',
  'decision:approved': 'aprobad@, autorizad@, aprob(o|aron|amos|e), autoriz(o|aron|amos)',
  'decision:rejected':
    'rechazad@, rechaz(o|aron|amos), rechace, negad@, denegad@, batead@, rebot(aron|ad@)',
  'decision:withdrawn': 'retirad@, retir(o|aron|e)',
};

const VERBS = {
  'verb:expire': `${EXPIRE}, (queda|quedan|resta|restan) vigencia, vencer(a|an), venciendo, vencia[n], caduca[n], caduquen, caducar(a|an),
    expira[n], expiren, expirar(a|an), vencimiento[s], vigencia[s], caducidad, expiracion, termina[n],
    termine[n], acaba[n], acabe[n], finaliza[n], concluye[n], truena[n], tronar, fenece[n], entrega[n], entregar[se],
    terminar[se], acabar[se], concluir[se], dura, cubiert@ hasta`,
  'verb:issue': `emitid@, expedid@, emiti(o|eron), expidi(o|eron), emision, expedicion, firm(o|amos|aron|ad@),
    otorg(o|aron|ad@), sac(amos|aron), tramit(o|amos), contrat(amos|aron), hicieron, dieron`,
  'verb:upload': 'subi, subi(o|eron|mos|d@), carg(o|aron|amos|ad@|ue)',
  'verb:own': `llev(a|an|e|en|ando|aba), tra(e|en|iga|yendo), atiende[n], atendiendo, ve, viendo, maneja[n],
    gestiona[n], tramita[n], encarga[n], trabaja[n], trabajando, haciendo, asignad@, asign(o|aron), toca[n], moviendo,
    (anda|andan) con, veo, pregunto, [da|dando] seguimiento, a [su] cargo, en manos`,
  'verb:own self':
    'llevo, traigo, me toca[n], a mi (cargo|nombre), me asignaron, estoy (llevando|viendo|tramitando), soy responsable',
  'verb:request': `pidi(o|eron|endo), pide[n], pedid@, solicit(o|aron|a|an|ad@|ando|ante), (mand|envi)(o|aron), meti(o|eron)`,
  'verb:request self:requester':
    'pedi, solicite, mande, envie, meti, he (pedido|solicitado|mandado|enviado)',
  'verb:pay': `pag(a|an|o|os|amos|ar|aron|ad@|ando|ue|aremos), cuest(a|an|e|en), cost(aron|ar|ara|aran|ando),
    gast(a|an|o|os|amos|ado|ar|aron|ando), cobr(a|an|o|aron), salio, salieron, dinero, lana, varo, feria,
    pesos, mxn, desembols(o|amos|ar), inver(sion|tido|timos), presupuest(o|ad@), comprometid@, estimad(o|os) en,
    representa[n], implica[n], cotiz(o|ad@|aron)`,
  'verb:say': `dice[n], diga[n], mencion(a|an|e|en|es), habl(a|an|e|en), contien(e|en), conteng(a|an),
    establece[n], estipula[n], senala[n], (palabra|frase|texto)`,
  'verb:search': 'busca, buscame, buscar, busco, busque, localiza, encuentrame',
  topic:
    'sobre, acerca, respecto [a|al], referente (a|al), en cuanto (a|al), relacionad@ (con|a|al)',
};

const QUESTION_WORDS = {
  which: 'que, cual, cuales',
  command: `dime, dame, digame, pasame, muestra[me], ensename, listame, enlista, sacame, mandame, checa[me],
    me (dices|das|pasas|puedes|podrias|ayudas), (necesito|quiero|quisiera|ocupo) [saber|ver|que]`,
  'ask:count': 'cuant(os|as), numero, cantidad, conteo, cuenta[me], contar, que tant(os|as)',
  'ask:amount': `cuant(o|a), monto[s], importe[s], costo[s], precio[s], prima[s], cantidad (dinero|lana),
    suma[n|me|r|le|l@|mel@|ndo|toria|d@], asciende[n], acumulado, totaliza[n], cuantos pesos, (echame|hazme|sacame|saca|haz) cuenta, por que cantidad`,
  'ask:worth':
    'valor [comercial], cuanto vale[n], valen, [en cuanto [esta|estan|fue]] (valuad@|valuaron|valuo|tasad@)',
  'ask:total': 'total[es]',
  'ask:average': 'promedio, en promedio',
  'ask:when': 'cuando, fecha[s], que (dia|mes|ano)',
  'ask:when verb:expire': `(cuanto [tiempo]|cuant(os|as) (dias|meses|semanas)|cuanta vigencia|que tanto [tiempo])
    [vigencia] [me] (falta[n]|queda[n]|resta[n]), cuant(os|as) (dias|meses|semanas), cuanto tiempo, hace cuanto [tiempo],
    cuanto (lleva|tiene) que, hasta (cuando|que (fecha|dia)) [cubre|dura|sirve|vale|llega], en cuanto (vence|caduca)`,
  'ask:when status:vencido': 'cuanto (lleva[n]|tiene[n]) vencid@',
  'ask:when status:late': 'cuanto [lleva[n]|tiene[n]] (atraso|retraso|atrasad@), que tan atrasad@',
  'ask:when verb:issue':
    'de (cuando|que (fecha|ano)) (es|son), cuando (hizo|saco|pago|pagamos), antiguedad',
  deadline: 'fecha[s] (limite|compromiso|entrega|objetivo), plazo[s], deadline, limite',
  'ask:where': 'donde, adonde, que (parte|lugar|zona)',
  'ask:who': 'quien[es], que (persona|usuario|gestor)',
  'ask:owner': 'responsable[s], encargad@',
  'ask:progress': `(como|que tal) ${GOES}, como (tenemos|traemos|tiene|trae|voy|ando|lleva), en que (va|van|vamos|quedo|anda),
    estatus, status, situacion, avance[s], progreso, avanzad@, que (paso|ha pasado|onda|pasa) con, novedades,
    (cuanto|que tanto) (avance|llevamos|(ha|hemos) avanzado), que hay con`,
  'ask:stage': 'etapa, fase, que paso va',
  'ask:percent': 'porcentaje, %, por 100, cumplimiento',
  'ask:summary':
    'resumen, resume[me], panorama, semaforo, diagnostico, balance, radiografia, ficha, vistazo',
  'ask:urgent': `[mas] (urgente[s]|urge[n]|critic@|grave[s]|prioritari@|importante[s]), urge[n] mas, urgencia[s],
    prioridad[es], [debo|debemos] (atender|priorizar) [primero|hoy], (requiere[n]|necesita[n]) atencion,
    por donde (empiezo|empezar|empezamos), preocupar[me], alerta[s]`,
  'field:address':
    'direccion[es], domicilio[s], ubicacion, ubica[n], localiza[n], que calle, calle y numero, colonia, como (llego|llegar)',
  'field:postalCode': 'codigo[s] postal[es], cp, c p',
  'field:cadastralKey':
    '(clave[s]|cuenta|numero|folio) (catastral[es]|catastro), [numero] cuenta predial, clave[s]',
  'field:type': 'tipo (inmueble|propiedad) es, que tipo es',
};

const ORDERS = {
  'order:highest': `mas (car@|alt@|costos@|elevad@|valios@|fuerte[s]|pesad@|cuantios@), mayor[es] ${AMOUNT}, maxim@`,
  'order:lowest': `mas (barat@|baj@|economic@|baratit@), menos (car@|costos@), menor[es] ${AMOUNT}, minim@`,
  'order:largest': 'mas (grande[s]|gord@)',
  'order:smallest': 'mas (chic@|pequen@|chiquit@)',
  'order:highest ask:worth': 'vale[n] mas, mas vale[n], mejor valuad@',
  'order:lowest ask:worth': 'vale[n] menos, menos vale[n]',
  'order:next': `proxim@, siguiente[s], primer[@], mas (proxim@|cercan@|pronto|cerca|inmediat@), antes,
    sigue (en|por|a) (vencer|vencerse|caducar), menos (tiempo|dias|vigencia|queda), queda menos [tiempo|vigencia], mas cerca (vencer|vencerse|caducar)`,
  'order:furthest': `mas (lejan@|lejos|tarde), (mas|mayor) vigencia, vigencia mas larga, (al|hasta) (final|ultimo),
    ultim@ en (vencer|vencerse|caducar), dura mas`,
  'order:oldest':
    'mas (viej@|antigu@|anej@), (mas|mayor) (tiempo|dias|antiguedad), hace mas [tiempo]',
  'order:oldest status:late': '(mas|mayor) (atrasad@|retrasad@|atraso|retraso|demorad@|rezagad@)',
  'order:oldest status:vencido': 'mas (vencid(o|a)|caducad(o|a))',
  'order:newest': 'mas (reciente[s]|recientemente|nuev@), ultim@, hace menos [tiempo]',
  'order:most': 'mas, mayor[es] [numero|cantidad], top',
  'order:most status:problem': 'peor[es]',
  'order:least': 'menos, menor[es] [numero|cantidad]',
  'group:state': 'estados, entidades, (por|cada) (estado|entidad)',
  'group:municipality': 'ciudades, municipios, alcaldias, (por|cada) (ciudad|municipio|alcaldia)',
  'group:property': '(por|cada) (inmueble|propiedad)',
  'group:owner': '(por|cada) (responsable|persona|quien|usuario)',
  'group:stage': '(por|cada) (etapa|fase), etapas',
  'group:status': '(por|cada) (estatus|status)',
  'group:type': '(por|cada) tipo, tipos',
  'category:state': 'estado, entidad [federativa], estado republica',
  'category:municipality': 'ciudad, municipio, alcaldia, delegacion, localidad',
  'category:type': '(que|cual [es]) (tipo|clase)',
};

const OPERATORS = {
  and: 'y, e, pero, ademas, aparte, junto con, asi como',
  or: 'o, u, y o',
  'and negation:without': 'ni, tampoco',
  with: 'con, tiene[n], tenga[n], tenemos, tengamos, traemos, (cuenta|cuentan|cuente|cuenten|contamos) con',
  'negation:not': 'no',
  'negation:without': `sin, nadie, carece[n], carezca[n], cero, libre[s], limpi@,
    no (tiene[n]|tenga[n]|tenemos|tengamos|tengo|trae[n]|traiga[n]|traemos|hay|haya|existe[n]|aparece[n]),
    no (cuenta|cuentan|cuente|cuenten|contamos) con`,
  'negation:except': `excepto, salvo, exceptuando, excluyendo, excluye, quitando, quita[le|me], omite, omitiendo,
    (a|con) excepcion, fuera, afuera, sin (contar|incluir|considerar|tomar en cuenta|meter), descontando,
    no (sea|sean|son|es|cuentes|incluyas), (distint@|diferente[s]) (a|al), dejando fuera, sacando`,
  reason: 'porque, es que, ya que, resulta que, fijate que, para que',
  self: 'mi, mis, mi@, yo, tengo, debo, conmigo',
  continuation: `ahora, solo, solamente, unicamente, nomas, nada mas, tambien, mejor, lo mismo, igual,
    y (que tal|que hay de|si), que me dices, amplia[l@], extiende[l@], reduce[l@], acota[l@], subel(e|o), bajal(e|o),
    cambial(e|o), abrel(e|o), hazlo, deja[me] (solo|nomas|nada mas), filtra[l@|me]`,
  reference: 'es(e|a|os|as), ell@, de (estos|estas|ahi), dich@, anterior[es]',
  outOfScope: `(recibo[s]|pago|pagamos|servicio|contrato) luz, cada (cuando|cuanto), por que, que (es|son) (un|una|unos|unas),
    para que sirve[n], que hacer, que pasa si, donde (pago|paga|pagar|tramit(o|a|ar)|saco|saca|sacar|renuevo|puedo),
    que [documentos|papeles] (necesito|necesita|ocupo|ocupa|piden|requiere) para, cuanto (cuesta|sale|cobra[n]|vale) (un|una|sacar|tramitar),
    (que|cual) (dia|fecha) es hoy, luz, gas, multa[s], cuota[s], renta[s] (promedio|zona), ventas, plano[s], piso[s],
    foto[s], llave[s], clima, hora[s], dolar[es], tasa[s], iva, isr, sueldo[s], nomina, factura[s], correo, ley[es],
    cancela[r], borra[r], elimina[r], crea[r], agrega[r], cambia[r], sube, rechaza[r], asigna[r|le], carro[s], coche[s],
    seguro (social|medico|vida|auto|coche|carro), licencia (manejo|conducir|maternidad), cuenta (bancaria|banco), cuento`,
};

export const CONCEPT_PATTERNS = {
  ...NOUNS,
  ...STATUSES,
  ...STAGES,
  ...VERBS,
  ...QUESTION_WORDS,
  ...ORDERS,
  ...OPERATORS,
};
