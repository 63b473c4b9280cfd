/** Returns the 'HH:mm' time at which `hour` (0 to 23) begins. */
export function formatHourAsTime(hour) {
  return `${String(hour).padStart(2, '0')}:00`;
}
