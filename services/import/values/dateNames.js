// Folded names in English, French, German, Spanish, Italian, Portuguese, Dutch, Turkish and Indonesian.

const MONTH_NAMES = [
  'january jan janvier janv januar enero ene gennaio gen janeiro januari ocak',
  'february feb fevrier fevr fev februar febrero febbraio fevereiro februari subat',
  'march mar mars marz mrz marzo marco maart mrt mart maret',
  'april apr avril avr abril abr aprile nisan',
  'may mai mayo maggio mag maio mei mayis',
  'june jun juin juni junio giugno giu junho haziran',
  'july jul juillet juil juli julio luglio lug julho temmuz',
  'august aug aout agosto ago augustus agustos agustus',
  'september sep sept septembre septiembre settembre setembro eylul',
  'october oct octobre oktober okt octubre ottobre ott outubro ekim',
  'november nov novembre noviembre novembro kasim',
  'december dec decembre dezember dez diciembre dic dicembre dezembro aralik desember',
];

const WEEKDAY_NAMES = [
  'monday mon mo lundi lun montag lunes lunedi segunda maandag',
  'tuesday tue tues tu mardi dienstag di martes martedi terca dinsdag',
  'wednesday wed weds we mercredi mer mittwoch mi miercoles mie mercoledi quarta woensdag',
  'thursday thu thur thurs jeudi jeu donnerstag do jueves jue giovedi quinta donderdag',
  'friday fri fr vendredi ven freitag viernes vie venerdi sexta vrijdag',
  'saturday sat sa samedi sam samstag sabado sab sabato zaterdag',
  'sunday sun su dimanche dim sonntag so domingo dom domenica zondag',
];

function mapNamesToNumbers(nameLists) {
  return new Map(
    nameLists.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1])),
  );
}

/** January is 1. */
export const MONTHS_BY_NAME = mapNamesToNumbers(MONTH_NAMES);

/** Monday is 1. */
export const WEEKDAYS_BY_NAME = mapNamesToNumbers(WEEKDAY_NAMES);

const MONTH_NAME = `(?:${[...MONTHS_BY_NAME.keys()].join('|')})\\b`;
const TUESDAY_PATTERN = new RegExp(
  [
    `\\bmar(?=[ .,]+(?:\\d+/\\d|\\d+([-.])\\d+\\1\\d|\\d\\d?[ ./-]*(?:de )?${MONTH_NAME}))`,
    '(?<=\\d[-/.]\\d+[-/.]\\d+[ ,(]+)mar\\b',
    '(?<=\\()mar(?=\\.?\\))',
  ].join('|'),
  'g',
);

/** Writes "tue" for each "mar" beside a whole date: it is Tuesday in Spanish, French and Italian. */
export function replaceTuesday(foldedText) {
  return foldedText.includes('mar') ? foldedText.replace(TUESDAY_PATTERN, 'tue') : foldedText;
}
