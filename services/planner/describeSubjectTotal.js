/** Returns the `figures`, `change` and spoken `label` of one of `summarizePlan`'s subject totals. */
export function describeSubjectTotal(
  { subject, studiedMinutes, upcomingMinutes, changeMinutes },
  { t, formatter },
) {
  const { formatRoundedDuration } = formatter;
  const hasStudy = studiedMinutes > 0;
  const values = {
    studied: formatRoundedDuration(studiedMinutes),
    planned: formatRoundedDuration(upcomingMinutes),
    target: subject.targetMinutes && formatRoundedDuration(subject.targetMinutes),
    change: formatRoundedDuration(Math.abs(changeMinutes)),
  };
  const getText = (key, extraValues) =>
    t(`generation.totals.${key}`, { ...values, ...extraValues });
  const addTarget = (time) => (values.target ? getText('ofTarget', { time }) : time);
  const changeKey = changeMinutes > 0 ? 'gain' : 'loss';
  const labelParts = [
    subject.name,
    addTarget(hasStudy ? getText('studiedAndPlannedLabel') : values.planned),
    changeMinutes !== 0 && getText(`${changeKey}Label`),
  ];

  return {
    figures: addTarget(hasStudy ? getText('studiedAndPlanned') : values.planned),
    change: changeMinutes !== 0 && getText(changeKey),
    label: labelParts.filter(Boolean).join(', '),
  };
}
