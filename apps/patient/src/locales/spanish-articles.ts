/** "Viernes, 8 de enero" becomes "el viernes, 8 de enero", and "Mañana" becomes "mañana". */
export function formatSpanishDay(day: string): string {
  const isDate = /\d/.test(day);
  return isDate ? `el ${day.toLowerCase()}` : day.toLowerCase();
}

/** The article agrees with the hour: "la 1:30" but "las 2:30". */
export function formatSpanishTime(time: string): string {
  return time.startsWith('1:') ? `la ${time}` : `las ${time}`;
}
