// Each constant is the source of a group in a case-insensitive regular expression.

function joinAlternatives(...alternatives) {
  return `(?:${alternatives.join('|')})`;
}

const PAPER_NUMBER = joinAlternatives('#?\\d{1,2}[a-z]{0,2}', 'i{1,3}|iv|[a-d]|one|two|three');

const EXAM_NOUN = joinAlternatives(
  'exams?|(?<!physical )examinations?|mid[ -]?terms?|mocks?|re-?sits?|retake|prelims?|quiz',
  '(?:examens?|exame|esame|épreuve|prova|prueba)(?: (?:final|terminal|parcial|trimestral|oral|écrit)e?)?',
  '(?:nach|probe)?klausur|(?:modul)?prüfung|(?:her|om)?tentamen|partiel|parcial',
  'eksamen|egzamin|экзамен|зач[её]т',
);

const EXAM_PART = joinAlternatives(
  'component|unit|module|section|session|sitting|option|booklet|test|assessment|day|week',
  'round|sac|sa|teil|unidad',
);

// These may also start a subject's name, as in "Oral Pathology".
const EXAM_MODIFIER = joinAlternatives(
  'finals?|written|oral|aural|practical|online|trial|deferred|supplementary|make-?up',
  '(?:class |unit )?test|end[ -]of[ -](?:year|term|semester)|(?:mid|end)[ -]?(?:year|sem|semester)',
  '(?:non[ -]?)?calculator|non[ -]?calc|multiple[ -]choice|mcq|saq|osce|viva|(?:open|closed)[ -]book',
  'take[ -]home|in[ -](?:person|class)|opens|closes|(?:is )?due',
  'schriftliche?|mündliche?|wiederholung|écrit|escrito|scritto',
);

const BOARD = joinAlternatives(
  'aqa|ocr(?: [ab](?![ -]level))?|edexcel|pearson|wjec|eduqas|ccea|sqa',
  'caie|cie|cambridge|cbse|icse',
);

const QUALIFICATION = joinAlternatives(
  '(?:international |i)?gcse|gce|btec|fsmq|ibdp|ib|ap|as|hsc|vce|ncea|leaving cert(?:ificate)?',
  '(?:a|as|o|t)[ -]?levels?|(?:national|nat) ?[45]|n5|ks[1-5]',
  '(?:level|year|yr|grade|class|semester|sem|term) ?\\d{1,2}|y\\d{1,2}',
);

const TIER = joinAlternatives(
  'hl(?:/sl)?|sl(?:/hl)?|(?:standard|ordinary) level',
  '(?:(?:advanced )?higher|foundation)(?: tier| level)?|tier [fh]|\\d[fh]',
);

const SEASON = joinAlternatives('spring|summer|autumn|fall|winter');
const YEAR = `(?:${SEASON} )?20\\d\\d(?:[/-]\\d{2,4})?`;
const TIME = joinAlternatives('\\d\\d?:\\d\\d(?: ?[ap]m)?', '\\d\\d?(?:\\.\\d\\d)? ?[ap]m');

export const LANGUAGE = joinAlternatives(
  'english|french|german|spanish|italian|portuguese|dutch|polish|russian|greek|latin|turkish',
  'welsh|irish|gaelic|arabic|hebrew|persian|urdu|hindi|bengali|gujarati|p[au]njabi',
  'chinese|mandarin|cantonese|japanese|korean|indonesian|malay|vietnamese|ielts|toefl',
);

/** Papers of a LANGUAGE. After another word they belong to the name: "Creative Writing". */
export const LANGUAGE_SKILL = joinAlternatives(
  'reading|(?:directed )?writing|listening|speaking|translation|dictation',
);

/** Ends a subject's name, or precedes it: "Paper 2H", "Exam in", "Unit 3". */
export const PAPER_LABEL = joinAlternatives(
  `(?:paper|${EXAM_PART})[ -]${PAPER_NUMBER}`,
  '(?:paper|p)\\d[a-z]?',
  '(?<!general )papers?$',
  // The "C" of "Exam C Programming" is not a number.
  `${EXAM_NOUN}(?:[ -]${PAPER_NUMBER}$|[ -]?#?\\d{1,2})?(?: (?:for|in|of|on|de|d|di|en|zu|по))?`,
);

export const LEADING_TERM = joinAlternatives(
  BOARD,
  QUALIFICATION,
  YEAR,
  TIME,
  '(?:advanced |adv )?higher(?! education| order)|a2|h[1-3]',
  'finals?(?! year| project)(?: de)?|\\d{1,2}\\.',
);

export const TRAILING_TERM = joinAlternatives(
  BOARD,
  QUALIFICATION,
  YEAR,
  TIME,
  TIER,
  EXAM_MODIFIER,
  'and|at',
);

/** Phrases that name no subject when they stand alone. */
export const GENERIC_PHRASE = joinAlternatives(
  LANGUAGE_SKILL,
  EXAM_PART,
  SEASON,
  'theory|lab|lecture|tutorial|seminar|morning|afternoon|[ap]m|tb[acd]',
  'main|regular|annual|first|second|third|end|special|external|internal|public|formal',
  'convocatoria(?: (?:extra)?ordinaria)?',
  'reminder|important|draft|provisional|updated|new',
  '(?:room|hall|seat|group|part|chapters?|raum|aula|salle) [a-z]?\\d.*',
);
