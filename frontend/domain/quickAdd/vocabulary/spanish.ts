import type { Vocabulary } from './terms';

// prettier-ignore
export const SPANISH: Vocabulary = {
  traits: { hasPrenominalModifiers: false, articleIntroducesDate: true, capitalizesMonths: false },

  cardinal: {
    1: 'un|uno|una', 2: 'dos', 3: 'tres', 4: 'cuatro', 5: 'cinco', 6: 'seis', 7: 'siete', 8: 'ocho', 9: 'nueve',
    10: 'diez', 11: 'once', 12: 'doce', 13: 'trece', 14: 'catorce', 15: 'quince', 16: 'dieciséis', 17: 'diecisiete',
    18: 'dieciocho', 19: 'diecinueve', 20: 'veinte', 21: 'veintiuno|veintiún|veintiuna', 22: 'veintidós',
    23: 'veintitrés', 24: 'veinticuatro', 25: 'veinticinco', 26: 'veintiséis', 27: 'veintisiete', 28: 'veintiocho',
    29: 'veintinueve', 30: 'treinta', 40: 'cuarenta', 50: 'cincuenta', 60: 'sesenta', 90: 'noventa',
  },
  ordinal: { 1: 'primer|primero|primeros', 2: 'segundo|segundos', 3: 'tercer|tercero|terceros', 4: 'cuarto|cuartos' },
  ordinalSuffix: 'º|°|o|ro|ero|er|do|to',
  quantifier: { 2: 'un par de' },

  minuteUnit: 'minuto|minutos|min|mins|minutitos',
  hourUnit: 'hora|horas|h|hr|hrs|hs|horita|horitas',
  fixedDuration: {
    15: 'un cuarto de hora|1/4 de hora',
    30: 'media hora|media horita|1/2 hora|1/2 h',
    45: 'tres cuartos de hora|3/4 de hora',
    90: 'hora y media',
  },
  dayUnit: { 1: 'día|días|d' },
  weekUnit: { 1: 'semana|semanas|sem', 2: 'quincena' },
  monthUnit: { 1: 'mes|meses', 2: 'bimestre', 3: 'trimestre|trimestres', 6: 'semestre|semestres|medio año' },
  yearUnit: { 1: 'año|años' },

  relativeDay: { 0: 'hoy|hoy mismo', 1: 'mañana|mñn|mñna|mña|mñana|mañana mismo', 2: 'pasado mañana|pasado mñn' },
  weekday: { 1: 'lunes', 2: 'martes', 3: 'miércoles', 4: 'jueves', 5: 'viernes', 6: 'sábado', 7: 'domingo' },
  weekdayPlural: { 6: 'sábados', 7: 'domingos' },
  weekdayAbbreviation: { 1: 'lun', 2: 'mart', 3: 'mié|miér|miérc', 4: 'jue|juev', 5: 'vie|vier', 6: 'sáb', 7: 'dom' },
  weekdayHomonym: { 2: 'mar' },
  firstName: 'mar',
  weekend: 'fin de semana|finde',
  month: {
    1: 'enero', 2: 'febrero', 3: 'marzo', 4: 'abril', 5: 'mayo', 6: 'junio', 7: 'julio', 8: 'agosto',
    9: 'septiembre|setiembre', 10: 'octubre', 11: 'noviembre', 12: 'diciembre',
  },
  monthAbbreviation: {
    1: 'ene', 2: 'feb', 3: 'mar|mzo', 4: 'abr', 5: 'may', 6: 'jun', 7: 'jul', 8: 'ago|agto', 9: 'sep|sept', 10: 'oct',
    11: 'nov', 12: 'dic',
  },
  monthPosition: {
    1: 'principios|a principios|a principio|a primeros|a inicios|al inicio|inicio',
    15: 'mediados|a mediados',
    [-1]: 'fin|final|finales|a fin|a final|a finales|al final|a fines',
  },
  holiday: { 101: 'año nuevo', 106: 'reyes', 1224: 'nochebuena', 1225: 'navidad', 1231: 'nochevieja' },
  article: 'el|la',
  dayArticle: 'el|el día|día|los días',
  datePreposition: 'antes de|antes del|a más tardar|como muy tarde',
  topicPreposition: 'para|pa',
  monthPreposition: 'en|en el mes de',
  this: 'este|esta',
  next: 'próximo|próxima|próx|que viene|que entra|siguiente|entrante',
  last: 'último|últimos',
  past: 'pasado',
  in: 'en|dentro de|de aquí a|en unos|en unas|dentro de unos|dentro de unas',
  fromNow: '',
  countedFrom: '',
  weekdayDelay: { 7: 'en ocho|en 8' },

  hourPreposition:
    'a las|a la|alas|sobre las|sobre la|hacia las|hacia la|a eso de las|a eso de la|antes de las|' +
    'antes de la|como a las|como a la|a partir de las|desde las',
  at: '@|las|para las|para la',
  atAfterDate: 'a|tipo',
  timePreposition: 'a|al|de las|para el|antes del|antes de|a la',
  hourSuffix: 'h|hs|hr|hrs|en punto',
  exactHourSuffix: '',
  timeSuffix: 'en punto|h|hs|hr|hrs|horas',
  meridiem: { 0: 'am|a.m|a.m.|de la madrugada', 12: 'pm|p.m|p.m.|del día' },
  namedHour: { 0: 'medianoche|media noche', 12: 'mediodía|medio día' },
  hourFraction: { 15: 'cuarto|un cuarto', 30: 'media|medio', 45: 'tres cuartos' },
  minutesBeforeHour: { [-1]: 'para las|para la' },
  minutesAfterHour: { 1: 'y|con', [-1]: 'menos' },
  dayPart: {
    9: 'mañana|mañanas|mñn|mñna', 12: 'mediodía|mediodías|medio día', 15: 'tarde|tardes', 21: 'noche|noches',
  },
  dayPartAdverbial: {},
  dayPartToday: {},
  dayPartRecurring: {
    9: 'por las mañanas|en las mañanas', 15: 'por las tardes|en las tardes', 21: 'por las noches|en las noches',
  },
  dayPartPreposition: 'por la|x la|en la|a la|al|a|durante la',
  dayPartConnector: 'de la|del|por la|x la|en la',

  every: 'cada|todos los|todas las|todo los|tds los|c/',
  other: 'otro|otra',
  alternate: 'alternos|sí y otro no|sí otro no|por medio',
  outOf: 'de cada',
  daily: {
    1: 'a diario|diario|diariamente',
    2: 'un día sí y otro no|un día sí y un día no|un día sí otro no|un día sí, otro no|un día sí y uno no|' +
      'día sí día no|día sí, día no|día por medio|en días alternos|días alternos|a días alternos|cada tercer día',
  },
  weekly: {
    1: 'semanalmente',
    2: 'quincenalmente|una semana sí y otra no|semana sí semana no|semana sí, semana no|semana por medio|' +
      'en semanas alternas|semanas alternas',
  },
  monthly: {
    1: 'mensualmente', 2: 'bimestralmente|un mes sí y otro no', 3: 'trimestralmente',
    6: 'semestralmente|dos veces al año|2 veces al año',
  },
  yearly: { 1: 'anualmente' },
  habitualArticle: 'los|los días',
  workday: 'día laborable|día laboral|día hábil|día de semana|día entre semana',
  workdays: 'entre semana|días laborables|días laborales|días hábiles|días de semana|días de diario|laborables',
  weekends: 'fines de semana|findes',
  except: 'excepto|menos|salvo',
  frequency: {},
  frequencyUnit: 'vez|veces|x',
  per: 'al|a la|por|/|cada',

  starting:
    'desde|a partir de|a partir del|empezando|empezando en|comenzando|empieza|comienza|iniciando|empezando desde',
  until: 'hasta|terminando|termina|finalizando',
  during: 'durante|por|x|durante los próximos|durante las próximas|los próximos|las próximas|durante los|durante las|por los|por las',
  inclusive: 'incluido|inclusive',
  rangeStart: 'de|del|desde|entre|de las|desde las|entre las',
  rangeEnd: 'a|al|hasta|a las|hasta las',

  and: 'y|e|&|+|y luego',
  of: 'de|del',
  determiner: 'un|una|la|al|de|del|mi|mis|tu|su|nuestro|a|con|para|don|san|santo|tío|señor|sr',
  clauseStart: 'con|para|en|a|al|por|sin|y|o|pero|si|que|antes|después|porfa|sala|recuérdame',
  measure: '%|€|$|euros|pesos|kg|kilo|kilos|g|mg|ml|litro|litros|km|grados|personas|pastilla|pastillas|taza',
  numberLabel: 'página|páginas|capítulo|talla|episodio|versión|nota|número|tomo',
  street: 'calle|avenida|av|avda|plaza|paseo|colonia|hospital|parque|mercado|metro|estadio',
  idiom:
    'la mañana|una mañana|viernes santo|jueves santo|domingo de ramos|miércoles de ceniza|el diario|black friday|24/7',
  request: 'recuérdame|recordarme|recuérdeme|recordame|acuérdame|avísame|por favor recuérdame|me recuerdas',
  requestParticle: 'que|de|que tengo que|de que|para',
};
