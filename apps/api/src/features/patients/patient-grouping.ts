interface ChartReference {
  chartId: string;
  practiceId: string;
}

interface HeldChart extends ChartReference {
  patientId: string;
  /** The name and birth date equal those of the new chart. */
  isSamePerson: boolean;
}

/**
 * Decides which of an account's patients a new chart belongs to. Two charts of one practice stay
 * apart even with the same name and birth date: that practice holds them to be two people.
 */
export function choosePatientId(newChart: ChartReference, heldCharts: HeldChart[]): string {
  const { chartId, practiceId } = newChart;
  const known = heldCharts.find((held) => held.chartId === chartId || held.patientId === chartId);
  if (known) return known.patientId;

  const patientIdsAtPractice = heldCharts
    .filter((held) => held.practiceId === practiceId)
    .map((held) => held.patientId);
  const samePerson = heldCharts.find(
    (held) => held.isSamePerson && !patientIdsAtPractice.includes(held.patientId),
  );
  return samePerson?.patientId ?? chartId;
}
