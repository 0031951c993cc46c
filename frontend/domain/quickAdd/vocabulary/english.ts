import type { Vocabulary } from './terms';

// prettier-ignore
export const ENGLISH: Vocabulary = {
  traits: { hasPrenominalModifiers: true, articleIntroducesDate: false, capitalizesMonths: true },

  cardinal: {
    1: 'one', 2: 'two', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven', 8: 'eight', 9: 'nine', 10: 'ten',
    11: 'eleven', 12: 'twelve', 13: 'thirteen', 14: 'fourteen', 15: 'fifteen', 16: 'sixteen', 17: 'seventeen',
    18: 'eighteen', 19: 'nineteen', 20: 'twenty', 30: 'thirty', 40: 'forty', 50: 'fifty', 60: 'sixty', 90: 'ninety',
  },
  ordinal: {
    1: 'first', 2: 'second', 3: 'third', 4: 'fourth', 5: 'fifth', 6: 'sixth', 7: 'seventh', 8: 'eighth', 9: 'ninth',
    10: 'tenth', 11: 'eleventh', 12: 'twelfth', 13: 'thirteenth', 14: 'fourteenth', 15: 'fifteenth', 16: 'sixteenth',
    17: 'seventeenth', 18: 'eighteenth', 19: 'nineteenth', 20: 'twentieth', 30: 'thirtieth',
  },
  ordinalSuffix: 'st|nd|rd|th',
  quantifier: { 1: 'a|an', 2: 'a couple of|a couple|couple of' },

  minuteUnit: 'minute|minutes|min|mins|m',
  hourUnit: 'hour|hours|hr|hrs|h',
  fixedDuration: {
    15: 'a quarter of an hour|quarter of an hour|a quarter hour',
    30: 'half an hour|half hour|a half hour|half an hr|1/2 hour|1/2 hr|1/2 an hour',
    45: 'three quarters of an hour',
  },
  dayUnit: { 1: 'day|days|d' },
  weekUnit: { 1: 'week|weeks|wk|wks|w', 2: 'fortnight|fortnights' },
  monthUnit: { 1: 'month|months|mo|mos|mth|mths', 3: 'quarter|quarters', 6: 'half year' },
  yearUnit: { 1: 'year|years|yr|yrs' },

  relativeDay: {
    0: 'today|tod|tdy|2day|later today',
    1: 'tomorrow|tmrw|tmr|tmw|tmrow|tmro|tomo|tomoz|tomorow|tommorow|tommorrow|2moro|2morrow|2mrw',
    2: 'day after tomorrow|the day after tomorrow|day after tmrw|the day after tmrw|day after tmr',
  },
  weekday: { 1: 'monday', 2: 'tuesday', 3: 'wednesday', 4: 'thursday', 5: 'friday', 6: 'saturday', 7: 'sunday' },
  weekdayPlural: {
    1: 'mondays', 2: 'tuesdays', 3: 'wednesdays', 4: 'thursdays', 5: 'fridays', 6: 'saturdays', 7: 'sundays',
  },
  weekdayAbbreviation: { 1: 'mon', 2: 'tue|tues', 3: 'wed|weds', 4: 'thu|thur|thurs', 5: 'fri', 6: 'sat', 7: 'sun' },
  weekdayHomonym: {},
  firstName: '',
  weekend: 'weekend|week end|wknd',
  month: {
    1: 'january', 2: 'february', 3: 'march', 4: 'april', 5: 'may', 6: 'june', 7: 'july', 8: 'august', 9: 'september',
    10: 'october', 11: 'november', 12: 'december',
  },
  monthAbbreviation: {
    1: 'jan', 2: 'feb', 3: 'mar', 4: 'apr', 6: 'jun', 7: 'jul', 8: 'aug', 9: 'sep|sept', 10: 'oct', 11: 'nov',
    12: 'dec',
  },
  monthPosition: { 1: 'start|beginning|at the start|at the beginning', 15: 'mid|middle', [-1]: 'end|at the end|at end' },
  holiday: {
    101: "new year's day|new years day", 214: "valentine's day|valentines day", 1031: 'halloween',
    1224: 'christmas eve|xmas eve', 1225: 'christmas|christmas day|xmas', 1226: 'boxing day',
    1231: "new year's eve|new years eve",
  },
  article: 'the',
  dayArticle: 'the|on day',
  datePreposition: 'on|by|before|over|no later than|on or before',
  topicPreposition: 'for',
  monthPreposition: 'in',
  this: 'this|this coming|coming',
  next: 'next|nxt',
  last: 'last|final',
  past: 'last',
  in: 'in|in about|in around|within',
  fromNow: "from now|from today|time|' time|s time",
  countedFrom: 'on|from',
  weekdayDelay: { 7: 'week|after next' },

  hourPreposition: '',
  at: 'at|@|by|around|at around|at about|before|starting at',
  atAfterDate: 'about',
  timePreposition: 'for|about|from',
  hourSuffix: "o'clock|oclock|ish",
  exactHourSuffix: 'h',
  timeSuffix: 'sharp|ish|hrs|on the dot',
  meridiem: { 0: 'am|a.m|a.m.', 12: 'pm|p.m|p.m.' },
  namedHour: { 0: 'midnight|12 midnight', 12: 'noon|midday|mid day|12 noon|12 midday' },
  hourFraction: { 15: 'quarter|a quarter', 30: 'half|a half' },
  minutesBeforeHour: { 1: 'past|after', [-1]: 'to|till|til' },
  minutesAfterHour: {},
  dayPart: {
    9: 'morning|morn', 12: 'noon|midday|lunchtime|lunch time', 15: 'afternoon',
    19: 'evening|eve', 21: 'night|nite',
  },
  dayPartAdverbial: { 9: 'first thing in the morning' },
  dayPartToday: { 21: 'tonight|tonite|2nite|later tonight' },
  dayPartRecurring: { 9: 'mornings', 15: 'afternoons', 19: 'evenings', 21: 'nights|nightly' },
  dayPartPreposition: 'in the|at|during the',
  dayPartConnector: 'in the|at',

  every: 'every|each|ev|evry|every!|ev!|every single|once every|repeat every',
  other: 'other|second|alternate',
  alternate: 'alternate|alternating',
  outOf: '',
  daily: { 1: 'daily|everyday', 2: 'on alternate days|alternate days|on alternating days' },
  weekly: { 1: 'weekly', 2: 'biweekly|bi weekly|fortnightly|on alternate weeks' },
  monthly: {
    1: 'monthly', 2: 'bimonthly|bi monthly', 3: 'quarterly', 6: 'semiannually|semi annually|half yearly|twice a year',
  },
  yearly: { 1: 'yearly|annually' },
  habitualArticle: '',
  workday: 'weekday|week day|workday|work day|working day|business day',
  workdays: 'weekdays|week days|workdays|work days|working days|business days',
  weekends: 'weekends|at weekends|the weekends',
  except: 'except|except on|except for|but|but not|but not on|apart from|excluding',
  frequency: { 1: 'once', 2: 'twice', 3: 'thrice' },
  frequencyUnit: 'time|times|x',
  per: 'a|per|/|each|every',

  starting: 'starting|starting on|starting from|starting in|starts|starts on|start|beginning|beginning on|from|as of',
  until: 'until|till|til|untill|through|thru|up to|up until|ending|ending on|ends|ends on',
  during: 'for|for the next|for next|for another|during',
  inclusive: 'inclusive|included',
  rangeStart: 'from|between',
  rangeEnd: 'to|through|thru',

  and: 'and|&|+|and then|then|and again',
  of: 'of',
  determiner: 'the|a|an|my|our|your|their|some|mr|mrs|ms|dr',
  clauseStart:
    'to|with|w|for|at|in|on|about|re|and|or|but|if|so|then|before|after|because|from|by|via|near|outside|please|pls|' +
    'the|a|my|i|we|room|remind|not|don',
  measure:
    '%|$|£|€|dollars|pounds|euros|quid|bucks|percent|inch|inches|cup|cups|tsp|tbsp|lb|lbs|oz|kg|g|mg|ml|km|mile|' +
    'miles|degrees|people|tablet|tablets|pill|pills',
  numberLabel: 'page|pages|chapter|size|part|episode|version|score|verse|grade|number|no',
  street: 'street|road|avenue|lane|ave|rd',
  idiom:
    'black friday|good friday|cyber monday|ash wednesday|shrove tuesday|palm sunday|easter sunday|easter monday|' +
    'ruby tuesday|ruby tuesdays|tgi fridays|tgi friday|usa today|24/7|9/11',
  request: 'remind me|please remind me|pls remind me|can you remind me|set a reminder',
  requestParticle: 'to|about|that|of',
};
