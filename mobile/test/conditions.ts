const HOUR_MS = 3_600_000;

export const FARM = { lat: -15.83, lon: -47.91 };
export const northOfFarm = (km) => ({ lat: FARM.lat + km / 110.65, lon: FARM.lon });

export const NOW_MS = Date.parse('2030-03-14T12:20:00Z');

/** A reply of 48 fair hours from 12:00, with the Kp of 09:00 to 12:00. */
export function conditions({ kp = 2, s4 = null, ...weather } = {}) {
  const fair = { tempC: 21, windMs: 3, gustMs: 5, windDeg: 270, precipPct: 0, cloudPct: 20 };
  const time = (hours) => new Date(Date.parse('2030-03-14T12:00:00Z') + hours * HOUR_MS).toISOString();
  return {
    weather: Array.from({ length: 48 }, (_, hours) => ({ time: time(hours), ...fair, ...weather })),
    kp: kp === null ? [] : [{ time: time(-3), value: kp, source: 'primary' }],
    s4,
    s4Origin: s4 === null ? null : { station: 'Brasília', time: time(0) },
    filling: false,
    sample: false,
  };
}
