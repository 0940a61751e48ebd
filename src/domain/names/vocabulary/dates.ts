// The list format is described in markers.ts.

/** January first. */
export const MONTH_NAMES = [
  "January, Jan, enero, ene, janeiro, janvier, janv, Januar",
  "February, Feb, febrero, fevereiro, fev, février, févr, Februar",
  "March, Mar, marzo, março, mars, März, Maerz",
  "April, Apr, abril, abr, avril, avr",
  "May, mayo, maio, mai",
  "June, Jun, junio, junho, juin, Juni",
  "July, Jul, julio, julho, juillet, juil, Juli",
  "August, Aug, agosto, août",
  "September, Sep, Sept, septiembre, setembro, septembre",
  "October, Oct, octubre, outubro, octobre, Oktober, Okt",
  "November, Nov, noviembre, novembro, novembre",
  "December, Dec, diciembre, dic, dezembro, dez, décembre, Dezember",
];

/** Words inside a date, as in "5th of May" or "2024年5月5日". */
export const DATE_FILLER_WORDS = `st, nd, rd, th, of, de, er, 年, 月, 日`;
