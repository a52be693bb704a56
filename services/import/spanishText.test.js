import { getParseError, listSittings, parseLines } from '../../test/parseTimetable';

it.each([
  ['El examen de Biología será el 14 de mayo a las 10:00.', 'Examen de Biología 2027-05-14 10:00'],
  ['Hola a todos: os recuerdo que el parcial de Arte es el 14/05', 'Parcial de Arte 2027-05-14'],
  ['Física es el 17 de mayo a la 1:30 p. m.', 'Física 2027-05-17 13:30'],
  ['Anatomía – 14/05/2027 – 09:00', 'Anatomía 2027-05-14 09:00'],
  ['Física y Química: 14 de mayo a las 7:30 de la tarde', 'Física y Química 2027-05-14 19:30'],
  ['Álgebra: mar. 11/05 18 hs', 'Álgebra 2027-05-11 18:00'],
  [
    'El examen de Arte del 12 de mayo pasa al 19 de mayo a las 9',
    'Examen de Arte 2027-05-19 09:00',
  ],
  ['Asignatura: Cálculo I\nFecha: 14/06/2027\nHora: 16:00', 'Cálculo I 2027-06-14 16:00'],
])('reads %j', (text, sitting) => {
  expect(listSittings(parseLines([text]))).toEqual([sitting]);
});

it.each([
  ['subjectName', 'Latín'],
  ['durationMin', 120],
  ['location', 'aula 3'],
])('reads the %s of a sentence', (field, expected) => {
  const { exams } = parseLines([
    'El examen de Latín es el 7 de junio de 9:00 a 11:00 en el aula 3',
  ]);

  expect(exams).toMatchObject([{ [field]: expected }]);
});

it.each([
  'Enviado: lunes, 29 de marzo de 2027 10:15',
  'El lun, 22 mar 2027 a las 9:14, Juan Pérez escribió:',
  'La entrega de notas será el 21 de junio a las 10:00',
])('finds no exam in the line %s', (line) => {
  expect(getParseError([line])).toMatchObject({ code: 'unreadable' });
});

it.each(['del 10 al 14 de mayo', '5 y 6 de mayo', 'semana del 17 de mayo', 'antes del 20 de mayo'])(
  'counts the date "%s" as unclear',
  (dateText) => {
    const { ignoredRows } = getParseError([`Examen de Dibujo: ${dateText}`]).details;

    expect(ignoredRows).toMatchObject([{ reasonCode: 'invalidDate' }]);
  },
);

it.each([
  'El examen de Historia del 12 de mayo se ha cancelado.',
  'Asignatura;Fecha;Observaciones\nHistoria;2027-05-12;Examen anulado',
])('lists the exam that %j cancels', (text) => {
  expect(getParseError([text]).details.cancelledExams).toMatchObject([{ subjectName: 'Historia' }]);
});

it.each([
  ['Observaciones', 'Aplazado', { notice: 'postponed' }],
  ['Turno', 'Mañana', { period: 'am' }],
  ['Turno', 'Tarde', { period: 'pm' }],
  ['Duración', '1 hora y 30 minutos', { durationMin: 90 }],
  ['Nueva fecha', '18 de mayo (mar.)', { date: '2027-05-18' }],
])('reads the column %s holding "%s"', (header, text, expectedValues) => {
  const { exams } = parseLines([`Asignatura;Fecha;${header}`, `Cálculo;14/05/2027;${text}`]);

  expect(exams).toMatchObject([expectedValues]);
});

it('takes a missing year from the heading "Curso 2026-2027"', () => {
  const result = parseLines(['Curso 2026-2027', 'Asignatura,Fecha', 'Cálculo,14 de enero']);

  expect(listSittings(result)).toEqual(['Cálculo 2027-01-14']);
});
