// Each export is the source of a case-insensitive regular expression group.

function joinAlternatives(...alternatives) {
  return `(?:${alternatives.join('|')})`;
}

/** The "2", "1H", "II" or "B" that numbers a paper. */
export const PAPER_NUMBER = joinAlternatives(
  '#?\\d{1,2}[a-z]{0,2}',
  'i{1,3}|iv|[a-d]|one|two|three',
);

/** Words that are never part of a subject's name. */
export const EXAM_NOUN = joinAlternatives(
  'exams?|examinations?|papers?|mid-?terms?|mid term|mocks?|re-?sits?|retake|prelims?|quiz',
  'examen|examens|exame|esame|épreuve|partiel|parcial|prova',
  '(?:nach|probe)?klausur|(?:modul)?prüfung|(?:her|om)?tentamen|eksamen|egzamin|экзамен|зач[её]т',
);

/** Words that name a part of an exam only when PAPER_NUMBER follows. */
export const NUMBERED_PART = joinAlternatives(
  'component|unit|module|section|session|sitting|option|booklet|test|assessment|day|week',
);

/** Words that describe an exam, but may also start a subject's name: "Oral Pathology". */
export const EXAM_MODIFIER = joinAlternatives(
  'finals?|written|oral|aural|practical|online|trial|deferred|supplementary|make-?up',
  '(?:class |unit )?test|end[ -]of[ -](?:year|term|semester)|(?:mid|end)[ -]?(?:year|sem|semester)',
  '(?:non[ -]?)?calculator|multiple[ -]choice|(?:open|closed)[ -]book|take[ -]home|in[ -]person',
  'summer|winter|spring|autumn|schriftliche?|mündliche?|écrit|escrito|scritto|orale',
);

export const BOARD = joinAlternatives(
  'aqa|ocr(?: [ab](?![ -]level))?|edexcel|pearson|wjec|eduqas|ccea|sqa|caie|cie|cambridge|cbse|icse',
);

export const QUALIFICATION = joinAlternatives(
  '(?:international |i)?gcse|gce|btec|fsmq|ibdp|ib|ap|hsc|vce|ncea|leaving cert(?:ificate)?',
  '(?:a|as|o|t)[ -]?levels?|(?:national|nat) ?[45]|n5|ks[1-5]',
  '(?:level|year|yr|grade|class|semester|sem|term) ?\\d{1,2}|y\\d{1,2}|20\\d\\d(?:[/-]\\d{2,4})?',
);

/** Levels that precede a subject. */
export const LEADING_LEVEL = joinAlternatives(
  '(?:advanced |adv )?higher(?! education| order)|as|a2',
);

/** Levels that follow a subject. */
export const TRAILING_LEVEL = joinAlternatives(
  'hl(?:/sl)?|sl(?:/hl)?|as|(?:advanced )?higher(?: tier| level)?|foundation(?: tier| level)?',
  '(?:standard|ordinary) level|tier [fh]',
);

export const LANGUAGE = joinAlternatives(
  'english|french|german|spanish|italian|portuguese|dutch|polish|russian|greek|latin|turkish',
  'welsh|irish|gaelic|arabic|hebrew|persian|urdu|hindi|bengali|gujarati|p[au]njabi',
  'chinese|mandarin|cantonese|japanese|korean|indonesian|vietnamese|ielts|toefl',
);

/** Papers of a LANGUAGE. After another word they belong to the name: "Creative Writing". */
export const LANGUAGE_SKILL = joinAlternatives(
  'reading|(?:directed )?writing|listening|speaking|translation|dictation',
);

/** Words in brackets that tell two subjects apart: "English (Literature)". */
export const SUBJECT_VARIANT = joinAlternatives(
  'further|additional|advanced|standard|applied|extension(?: \\d)?|language|literature|i{1,3}',
);
