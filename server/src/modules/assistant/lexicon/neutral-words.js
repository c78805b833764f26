import { conjugateVerbs, splitWordList } from './patterns.js';

export const FUNCTION_WORDS = splitWordList(`
  el la los las lo de del al a en por para un una uno unos unas se me te nos le les su sus tu tus
  usted nuestro nuestra nuestros nuestras nosotros este esta estos estas esto eso aquel aquellos
  aquellas aquello algun alguno alguna algunos algunas algo alguien ningun ninguno ninguna nada
  cualquier todo toda todos todas toditos cada cuyo cuya cuyos cuyas si ya aun todavia hasta desde
  entre hacia ante bajo dentro durante segun tan tanto muy mero mismo misma mismos mismas otro
  otra otros otras ambos ambas asi pues entonces aqui aca ahorita orita apenas incluso bien exacto
  exacta actual actuales respectivo respectivos correspondiente correspondientes siempre vez ahi
  alli alla tal cosa cosas junto juntos juntas distintos diferentes puro puros puras encima
  presente aproximado aproximada`);

export const COURTESY_WORDS = splitWordList(`
  hola holi ola hey ey oye oie oyes oiga oigan buenas buenos buen saludos saludo gracias grax
  thanks favor favorcito porfa porfavor porfis porfas porfi xfa xfavor xfis pf pfv xf fa fis plis
  pls plz please disculpa disculpe perdon molestia amable ok okey vale bueno perfecto excelente
  orale andale ah eh uy ay ups mmm ps pos wey guey we compa amigo amiga bro carnal mano asistente
  lindero estimado rapido rapidito rapida duda pregunta preguntita verdad cierto neta onda jaja
  jeje acaso casualidad curiosidad aprox aver ojo chance tantito paro chido chin caray hijole
  pinche pinches quiza quizas`);

const IRREGULAR_VERB_FORMS = splitWordList(`
  es son era eran fue fueron sea sean ser sera seran seria serian serias sido siendo somos estan
  estamos estaba estaban estara estaran esten estemos estar estuvo hay ha han he has hemos haya
  hayan hayamos habia habra haber hubo va van vamos vaya vayan ir sigue siguen seguimos siga sigan
  continua continuan continuen puedo puede puedes pueden podemos podria podrias podras puedas
  pudiera pudieras quiero quiere queremos queria quisiera saber sabes sabe sabemos sabras sabrias
  ver vemos veamos dar das darme darias decir decirme dices dirias digas hacer hace hacen haces
  hacemos haga hagan haz hazme hizo harias tener tienes teniendo tendra tendran tendras tendremos
  tenia teniamos traeme ponme pon recuerdame recuerdas acuerdas encuentra encuentran encuentren
  encuentro encontramos muestras muestres sale salen salga viene vienen venga vengan requiere
  requieren requiera requieran requiero solicito agradezco agradeceria agradecere sirvase salir
  saldra saldria venir seguir siguiendo traer poner encontrar poder dan den muestran estando yendo
  dio da caen caiga caigan equivale equivalen mantiene mantienen conserva conservan esperan muchos
  muchas debera deberan deberia deberian`);

const REGULAR_VERBS = `
  abarcar acercar acumular administrar alcanzar andar aparecer aplicar apoyar aproximar arrastrar
  arrojar aventar averiguar avisar ayudar brindar calcular capturar checar comentar compartir
  comunicar confirmar conformar conocer considerar constar consultar corresponder corroborar dejar
  desear desglosar desplegar detallar detectar echar enlistar ensenar enumerar enviar existir
  facilitar figurar fijar filtrar fungir generar guardar gustar identificar incluir indicar
  informar integrar interesar investigar listar llegar llevar localizar mandar manejar mirar
  mostrar necesitar observar ocupar ocurrir operar orientar pasar permanecer pertenecer platicar
  poseer precisar presentar programar proporcionar quedar recopilar referir regalar registrar
  relacionar reportar resultar revisar rolar sacar soltar suceder tratar ubicar verificar
  visualizar`;

const GENERIC_NOUNS = splitWordList(`
  lista listado listita relacion reporte informe detalle detalles desglose tabla dato datos info
  informacion nombre nombres portafolio cartera empresa organizacion sistema app plataforma
  momento general tema caso tipo concepto zona region rumbo lado parte materia cuestion rollo
  transcurso lapso rango horizonte grado respuesta lados partes disponible disponibles localizados
  situados obligatorio obligatorios obligatoria obligatorias requerido requeridos requerida
  requeridas copia pdf escaneo digital digitalizado digitalizada anual anuales mensual mensuales
  global conjunto derechos`);

const NEUTRAL_PHRASES = `
  buen[os] dia[s], buena[s] (tarde[s]|noche[s]), (muchas|1000) gracias, de antemano, quedo atent@,
  que (onda|tal|hubo|pex), como (estas|ves), no seas mal@, si (puedes|se puede|es posible),
  un[a] (favor|mano), tengo [una] (duda|pregunta|consulta), mi (estimad@|buen), a ver,
  [me] urge (saber|ver), de volada, en corto, de una vez, cuanto antes, mas pronto posible,
  a brevedad, cuando (puedas|pueda|tengas chance), (antes|primero) (que|de) nada, por (ultimo|fin),
  sin embargo, no (se|recuerdo|me acuerdo) (si|bien), se me (olvido|fue), o (no|sea|algo), osea,
  mas o menos, es (el|la|lo) que, (al|a|hasta) [dia] hoy, hoy (en dia|por hoy), a fecha, al corte,
  en (este|estos) momento[s], (por|hasta) ahora, a estas alturas, al mismo tiempo, a [misma] vez,
  (contando|incluyendo|a partir|desde) hoy, sin (contar|incluir) [ya] vencid@, un (periodo|termino),
  [una] ventana de, a nivel (nacional|portafolio), (todo|toda) (pais|republica), en pesos,
  al (mes|ano), (mi|del|nuestro|el) (equipo|grupo), mi (portafolio|cartera|empresa), base datos,
  con nosotros, sin importar (estatus|estado|etapa|vigencia),
  (vencid@|vigente[s]) o no, (debe|deben) tener[l@], (lista|listado|relacion|reporte|nombre|portafolio)
  (complet@|actualizad@|enter@), para [poder] (cerrar|terminar|completar|concluir|acabar|finalizar)[l@]`;

/** Words that select nothing, so that an answer without them is not a broader answer. */
export const NEUTRAL_PATTERNS = [
  ...FUNCTION_WORDS,
  ...COURTESY_WORDS,
  ...IRREGULAR_VERB_FORMS,
  ...GENERIC_NOUNS,
  conjugateVerbs(REGULAR_VERBS),
  `(actual|exacta|aproximada|real|especifica|concreta|amable|atenta|rapida|urgente|total|simultanea|
    anual|mensual|final|basica|precisa)mente`,
  NEUTRAL_PHRASES,
].join(',');

/** Words that mark a clause as the user's circumstances: "mañana viene el auditor". */
export const CIRCUMSTANCE_PATTERNS = `
  [mi] (jef(e|a|es)|patron|director[a|es]|gerente|contador[a]|abogad@|cliente[s]|soci@|supervisor[a]),
  inspector[a|es], verificador[es], auditor[a|es], notario, corredor, broker, agente, inversionista[s],
  banco, conta, contabilidad, finanzas, tesoreria, juridico, legal, gerencia, direccion general,
  consejo, comite, inspeccion, verificacion, auditar, junta, reunion, llamada, visita, cita,
  (viene|cae|cayo|llega|habra) (auditoria|revision|proteccion civil), clausura[r|n], clausuren, multen,
  lunes, martes, miercoles, jueves, viernes, vacaciones, incapacidad, renuncio, estoy, voy, soy nuev@,
  (me|nos) (pide|piden|pidio|pidieron|pregunta|preguntan|pregunto|preguntaron|cayo|cae|cayeron),
  (me|nos) (dice|dicen|dijo|dijeron|habla|hablan|hablo|hablaron|llama|llamo|llamaron|escribio),
  (me|nos) (avisaron|comentaron|marco|marcaron|encargaron|encargo),
  (me|nos) (esta|estan|anda|andan) (pidiendo|preguntando|solicitando|presionando),
  (acabo|acaba|acaban) llegar, llegue, antes [de] (irme|salir), ando (en|armando|haciendo|viendo|revisando),
  tengo que (mandar|enviar|armar|reportar|presentar|preparar), vamos a (vender|rentar|comprar),
  armando, preparando, armar, preparar, cerrando, presupuestar, provisionar, planear, organizarme,
  prevenir, flujo, no (vaya|vayan) a`;
