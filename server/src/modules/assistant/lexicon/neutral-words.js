import { conjugateVerbs, splitWordList } from './patterns.js';

const FUNCTION_WORDS = `
  el la los las lo de del al a en por para un una uno unos unas se me te nos le les su sus tu tus
  usted nuestro nuestra nuestros nuestras nosotros este esta estos estas esto eso aquel aquellos
  aquellas algun alguno alguna algunos algunas algo alguien ningun ninguno ninguna nada cualquier
  todo toda todos todas cada cuyo cuya cuyos cuyas si ya aun todavia hasta desde entre hacia ante
  bajo dentro segun tan tanto muy mero mismo misma mismos mismas otro otra otros otras ambos ambas
  asi pues entonces aqui aca ahorita apenas ademas incluso casi bien exacto exacta actual actuales
  respectivo respectivos correspondiente correspondientes siempre vez ahi alli alla tal cosa cosas
  nadamas junto juntos juntas varios varias distintos diferentes puro puros puras`;

const COURTESY_WORDS = `
  hola holi hey oye oiga oigan buenas buenos buen saludos gracias grax favor porfa porfavor porfis
  porfas xfa xfavor fa fis plis pls plz please pliss disculpa disculpe perdon amable ok okey vale
  bueno orale andale sale ah eh mmm este ps pos wey guey we compa amigo amiga bro carnal mano
  asistente lindero estimado rapido rapidito rapida duda pregunta preguntita consulta verdad cierto
  neta onda jaja jeje acaso casualidad curiosidad aprox aver ojo chance tantito paro oigame ey ei oie oyes hol
  ola buenass porfi pf pfv xf xfis graciass thanks saludo chido va simon nel cabron chin caray hijole
  uy ay ups carajo ching pinche pinches madre rapidin urg si sip nop finalmente tardes noches`;

const IRREGULAR_VERB_FORMS = `
  es son era eran fue fueron sea sean ser sera seran seria serian sido siendo somos estan estamos
  estaba estaban estara estaran esten estar estuvo hay ha han he has hemos haya hayan habia habra
  haber hubo va van vamos vaya vayan ir sigue siguen seguimos siga sigan puedo puede puedes pueden
  podemos podria podrias podras puedas quiero quiere queremos queria quisiera saber sabes sabe
  sabras sabrias ver veamos requiere requieren requiera requieran encima derechos ventana rango
  horizonte cancha plato escritorio dar das darme darias decir decirme dices dirias digas hacer hace
  hacen haces hacemos haga hagan haz hazme hizo tener tienes tendra tendran tendras tendremos tenia
  teniamos ponme pon recuerdame recuerdas acuerdas encuentra encuentran encuentren encuentro
  muestras muestres continua continuan continuen tuvimos tuve traes traeme dijiste digo vi
  supiera sepa sepas vemos haria harias pudieras pudiera venga vengan viniendo estas sale salen salga viene vienen`;

const REGULAR_VERBS = `
  andar aparecer apoyar ayudar checar comentar compartir confirmar conocer consultar corresponder
  desplegar echar ensenar enlistar enumerar enviar existir fijar filtrar gustar identificar incluir
  indicar informar interesar listar mandar mirar mostrar necesitar ocupar pasar pertenecer platicar
  presentar proporcionar quedar regalar registrar resultar revisar sacar verificar avisar capturar
  considerar guardar calcular detallar llegar figurar ordenar desglosar observar
  precisar explicar repetir notificar reportar averiguar investigar corroborar rolar soltar aventar
  facilitar brindar integrar componer conformar formar dejar marcar acercar ubicar abarcar poseer
  permanecer comparar generar obtener desear requerir levantar programar agendar aplicar`;

const GENERIC_NOUNS = `
  lista listado relacion reporte informe detalle detalles dato datos info informacion nombre nombres
  portafolio cartera empresa organizacion sistema app plataforma momento general tema caso tipo
  concepto zona disponible disponibles ubicado ubicada ubicados ubicadas localizados situados
  obligatorio obligatorios obligatoria obligatorias requerido requeridos requerida requeridas
  copia pdf escaneo digital digitalizado digitalizada desglose tabla catalogo inventario padron base
  registro region rumbo lado parte materia cuestion asunto onda rollo nivel grupo compania anual anuales mensual mensuales equipo global conjunto`;

const NEUTRAL_PHRASES = `
  buen[os] dia[s], buenas (tardes|noches), (muchas|mil|1000) gracias, de antemano, que (onda|tal|hubo|pex),
  (al|a|hasta) [dia] hoy, hoy (en dia|por hoy), a fecha, en (este|estos) momento[s], por ahora,
  hasta ahora, mas o menos, o (no|sea|algo|nel), osea, a ver, si (puedes|se puede|es posible), un[a] (favor|mano),
  tengo (una|1) (duda|pregunta|consulta), al mismo tiempo, a [misma] vez, uso (tipo|giro), por fin,
  (todo|a nivel) (pais|nacional|republica), toda republica, de una vez, en pesos, al (mes|ano),
  mi (estimad@|buen|portafolio|cartera|empresa|equipo), con nosotros, como (estas|ves), con todo y,
  sin importar (estatus|estado|etapa|vigencia), (vencid@|vigente[s]) o no, de volada, en corto,
  (administramos|manejamos|operamos|gestionamos), [que] (debe|deben|deberia|deberian) tener[l@],
  [me] urge (saber|ver), [es] urgente porfa, dad@ alta, (sirve|haces) [un] (paro|favor), no seas mal@,
  es (el|la|lo) que, (contando|incluyendo|a partir|desde) hoy, sin (contar|incluir) [ya] vencid@,
  para [poder] (cerrar|terminar|completar|concluir|acabar|finalizar)[l@], ya se, no (se|recuerdo|me acuerdo) (si|bien), se me (olvido|fue), con (detalle|calma|nombre[s]),
  (hasta|al) momento, a estas alturas, entre tod@, todo y todo, de mayor a menor, de menor a mayor`;

/** Words that select nothing, so that an answer without them is not a broader answer. */
export const NEUTRAL_PATTERNS = [
  ...[FUNCTION_WORDS, COURTESY_WORDS, IRREGULAR_VERB_FORMS, GENERIC_NOUNS].flatMap(splitWordList),
  conjugateVerbs(REGULAR_VERBS),
  '(actual|exacta|aproximada|real|especifica|concreta|amable|rapida|urgente|total|simultanea)mente',
  NEUTRAL_PHRASES,
].join(',');

/** Words that mark a clause as the user's circumstances: "mañana viene el auditor". */
export const CIRCUMSTANCE_PATTERNS = `
  inspector[a|es], inspeccion, verificador[es], verificacion, auditor[a|es], jef(e|a|es), patron,
  director[a|es], contador[a], conta, contabilidad, finanzas, abogad@, juridico, consejo, comite,
  cliente[s], soci@, banco, notario, junta, reunion, llamada, visita, cita, presentacion, estoy, voy,
  (me|nos) (pide|piden|pidio|pidieron|pregunta|preguntan|pregunto|preguntaron|cayo|cae|cayeron),
  (me|nos) (esta|estan|anda|andan) (pidiendo|preguntando|solicitando), (acabo|acaba|acaban) llegar,
  ando (en|armando|haciendo|viendo|revisando), (armando|preparando|armar|preparar|cerrando),
  (me|nos) (dijeron|dicen|avisaron|comentaron|hablaron|llamaron|hablo|marco|dijo|encargaron|encargo),
  soy nuev@, vacaciones, incapacidad, renuncio, antes (irme|salir), llegue, llegando, vamos a (vender|rentar|comprar),
  auditar, tesoreria, legal, direccion general, gerencia, corredor, broker, agente, inversionista[s],
  supervisor[a], clausura[r|n], clausuren, multen, lunes, martes, miercoles, jueves, viernes, flujo,
  presupuestar, provisionar, planear, organizarme, prevenir, no (vaya|vayan) a, andamos (con|en)`;
