// SWPC and NOMADS on loopback. Change its fields to change what it serves.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { encodeGrib } from './encodeGrib';

const HOUR_MS = 3_600_000;
const KP_MS = 3 * HOUR_MS;

/** With decoys first, as in a real reply: the ground's temperature, and averages of rain and cloud. */
const FIELDS = [
  { parameter: [0, 0], surface: 1, decoy: 320 },
  { parameter: [1, 7], surface: 1, average: true, decoy: 0.01 },
  { parameter: [6, 1], surface: 10, average: true, decoy: 99 },
  { parameter: [2, 22], surface: 1, name: 'gustMs' },
  { parameter: [0, 0], surface: 103, height: 2, name: 'tempC', offset: 273.15 },
  { parameter: [2, 2], surface: 103, height: 10, name: 'eastwardMs' },
  { parameter: [2, 3], surface: 103, height: 10, name: 'northwardMs' },
  { parameter: [1, 7], surface: 1, name: 'rainMmH', scale: 1 / 3600, decimals: 8 },
  { parameter: [6, 1], surface: 10, name: 'cloudPct' },
];

const FAIR = { tempC: 21, eastwardMs: 3, northwardMs: 0, gustMs: 5, rainMmH: 0, cloudPct: 20 };

const FAULTS = {
  500: (reply) => reply.writeHead(500).end('Internal Server Error'),
  404: (reply) => reply.writeHead(404).end('data file is not present'),
  302: (reply) => reply.writeHead(302, { location: '/over-rate-limit' }).end(),
  html: (reply) => reply.writeHead(200, { 'content-type': 'text/html' }).end('<html><h1>Maintenance</h1></html>'),
  hang: () => {},
  short: (reply, body) => reply.end(body.subarray(0, body.length - 45)),
  dropped: (reply, body) =>
    reply.writeHead(200, { 'content-length': body.length }).write(body.subarray(0, 50), () => reply.destroy()),
};

function planetaryIndex({ kp, newestKpMs }) {
  const newestMs = newestKpMs.primary ?? Math.floor(Date.now() / KP_MS - 1) * KP_MS;
  const row = (_, index) => ({
    time_tag: new Date(newestMs - (15 - index) * KP_MS).toISOString().slice(0, 19),
    Kp: index === 15 ? kp.primary : 1 + (index % 3),
    a_running: 4,
    station_count: 8,
  });
  return JSON.stringify(Array.from({ length: 16 }, row));
}

function dailyIndices({ kp, newestKpMs }) {
  const newest = Math.floor((newestKpMs.fallback ?? Date.now() - KP_MS) / KP_MS);
  const today = Math.floor(newest / 8);
  const row = (day) => {
    const slots = Array.from({ length: 8 }, (_, slot) => day * 8 + slot);
    const values = slots.map((slot) => (slot > newest ? -1 : slot === newest ? kp.fallback : 1.33));
    const date = new Date(day * 8 * KP_MS).toISOString().slice(0, 10).replaceAll('-', ' ');
    const planetary = values.map((value) => value.toFixed(2).padStart(6)).join('');
    return `${date}    -1  1 1 2 1 1-1-1-1     7  1 2 1 3 2 1 0 1     5 ${planetary}`;
  };
  return [':Product: Daily Geomagnetic Data', '#  Date', row(today - 2), row(today - 1), row(today), ''].join('\n');
}

function readFilterQuery(query) {
  const [, year, month, day, run] = /^\/gfs\.(\d{4})(\d\d)(\d\d)\/(00|06|12|18)\/atmos$/.exec(query.get('dir'));
  const [, forecastHour] = new RegExp(`^gfs\\.t${run}z\\.pgrb2\\.0p25\\.f(\\d{3})$`).exec(query.get('file'));
  const [north, south, east, west] = ['toplat', 'bottomlat', 'rightlon', 'leftlon'].map((name) => +query.get(name));
  const runAtMs = Date.UTC(+year, month - 1, +day, +run);
  const hour = runAtMs / HOUR_MS + +forecastHour;
  return { box: { north, south, east, west }, runAtMs, forecastHour: +forecastHour, hour };
}

function forecastFile({ weather, without, stepDeg }, asked) {
  const { hour, runAtMs } = asked;
  const messages = FIELDS.filter(({ name }) => !without.includes(name)).map((field) => {
    const { name, decoy, scale = 1, offset = 0 } = field;
    const valueAt = (lat, lon) => decoy ?? (weather({ lat, lon, hour, runAtMs })[name] ?? FAIR[name]) * scale + offset;
    return encodeGrib({ ...asked, stepDeg, field, valueAt });
  });
  return Buffer.concat(messages);
}

export async function startNoaaMock() {
  const server = createServer((request, reply) => {
    const { pathname, searchParams } = new URL(request.url, mock.url);
    const send = (source, body, asked = {}) => {
      mock.requests.push({ source, url: request.url, ...asked });
      const setting = mock.faults[source];
      const fault = typeof setting === 'function' ? setting(asked) : setting;
      setTimeout(() => (fault ? FAULTS[fault](reply, Buffer.from(body)) : reply.end(body)), mock.delayMs);
    };
    if (pathname === '/products/noaa-planetary-k-index.json') return send('primary', planetaryIndex(mock));
    if (pathname === '/text/daily-geomagnetic-indices.txt') return send('fallback', dailyIndices(mock));
    if (pathname !== '/cgi-bin/filter_gfs_0p25.pl') return send('unknown', '');
    const asked = readFilterQuery(searchParams);
    send('gfs', forecastFile(mock, { ...asked, runAtMs: asked.runAtMs - mock.lateByHours * HOUR_MS }), asked);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mock = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    /** By source (primary, fallback, gfs): a name in FAULTS, or a function of the request that may give one. */
    faults: {},
    delayMs: 0,
    kp: { primary: 2.67, fallback: 2.33 },
    /** By source: the start of the newest interval, if not the last one to have ended. */
    newestKpMs: {},
    /** What differs from fair weather, by lat, lon, hour and runAtMs. */
    weather: () => ({}),
    /** Names of fields to leave out. */
    without: [],
    /** Serves a file from this much earlier than the one asked for. */
    lateByHours: 0,
    /** GFS has 0.25, which takes longer to write. */
    stepDeg: 1,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
  return mock;
}
