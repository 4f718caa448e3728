// The animated map. The app fetches each frame and hands it over, so this page never holds the sign-in token.
import type { Frame } from '@field-mapping/contract/conditions';
import { lonNear, MAX_LAT } from '@field-mapping/contract/mercator';
import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { colors } from '@/theme';
import { FRAME_OPACITY, type FromWeatherPage, type ToWeatherPage } from '@/types/weatherPage';
import { connectToApp } from '../bridge';
import { arrowLines } from './arrows';
import './page.css';

const corners = ({ north, south, east, west }: Frame['bounds']): L.LatLngTuple[] => [
  [north, west],
  [north, east],
  [south, east],
  [south, west],
];
const WORLD = corners({ north: MAX_LAT, south: -MAX_LAT, east: 720, west: -720 });

const map = L.map(document.body.appendChild(document.createElement('main')), {
  minZoom: 4,
  maxZoom: 9,
  attributionControl: false,
  zoomControl: false,
  preferCanvas: true,
});
/** Greys the ground that the frame does not cover, which would otherwise read as dry. */
const beyond = L.polygon([WORLD], { stroke: false, fillColor: colors.inkMuted, fillOpacity: 0.5, interactive: false });
const arrowHalos = L.polyline([], { color: colors.field, weight: 4, opacity: 0.6, interactive: false });
const arrows = L.polyline([], { color: colors.ink, weight: 1.5, interactive: false });
const spot = L.circleMarker([0, 0], { radius: 7, color: colors.ink, fillColor: colors.field, fillOpacity: 1 });
// Over the tiles, and under the arrows.
map.createPane('weather').style.zIndex = '300';

let picture: L.ImageOverlay | undefined;
let wanted: Frame | null = null;

/** The old picture stays until the new one is decoded, and both change within one paint. */
async function show(frame: Frame | null): Promise<void> {
  wanted = frame;
  const image = new Image();
  if (frame) {
    image.src = frame.image;
    // A browser short of memory refuses to decode ahead, and still paints the picture.
    await image.decode().catch(() => undefined);
    if (wanted !== frame) return;
  }

  picture?.remove();
  const lines = frame?.arrows.flatMap(arrowLines) ?? [];
  arrowHalos.setLatLngs(lines);
  arrows.setLatLngs(lines);
  beyond.setLatLngs(frame ? [WORLD, corners(frame.bounds)] : [WORLD]);
  if (!frame) return;

  // Near the antimeridian the frame may lie on the next copy of the world.
  const { lat, lng } = spot.getLatLng();
  const lon = lonNear(lng, frame.bounds.west);
  if (Math.abs(lon - lng) > 180) map.setView(spot.setLatLng([lat, lon]).getLatLng(), undefined, { animate: false });

  image.alt = `Forecast of ${frame.layer}`;
  // Leaflet takes a loaded element in place of an address, though its types do not say so.
  picture = L.imageOverlay(image as unknown as string, corners(frame.bounds), {
    opacity: FRAME_OPACITY,
    pane: 'weather',
  }).addTo(map);
  send({ time: frame.time, layer: frame.layer });
}

const send = connectToApp<ToWeatherPage, FromWeatherPage>((message) => {
  if (message.type === 'show') return void show(message.frame);
  spot.setLatLng([message.place.lat, message.place.lon]);
  map.setView(spot.getLatLng(), 6);
  for (const layer of [L.tileLayer(message.baseTilesUrl), beyond, arrowHalos, arrows, spot]) layer.addTo(map);
});
