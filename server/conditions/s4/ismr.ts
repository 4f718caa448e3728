const GPS_EPOCH_MS = Date.UTC(1980, 0, 6);
const WEEK_S = 604_800;
/** GPS time runs this far ahead of UTC. */
const LEAP_S = 18;
/** Low satellites and a receiver that has only just locked on both show scintillation that is not there. */
const MIN_ELEVATION_DEG = 30;
const MIN_LOCK_S = 240;

export interface S4Reading {
  timeMs: number;
  value: number;
}

/** The corrected S4 of each sound row of an ISMR file. Other lines, such as one half written, are passed over. */
export function parseIsmr(text: string): S4Reading[] {
  return text.split(/[\r\n]+/).flatMap((line) => {
    const cells = line.split(',', 25);
    const column = (number: number) => Number(cells[number - 1]?.trim() || NaN);
    // Columns 1 and 2 are the GPS week and second, 6 the elevation, 8 and 9 total S4 and its correction, 25 the lock time.
    const timeMs = GPS_EPOCH_MS + (column(1) * WEEK_S + column(2) - LEAP_S) * 1000;
    const value = Math.sqrt(Math.max(0, column(8) ** 2 - column(9) ** 2));
    const sound = column(6) >= MIN_ELEVATION_DEG && column(25) >= MIN_LOCK_S && Number.isFinite(timeMs + value);
    return sound ? { timeMs, value } : [];
  });
}
