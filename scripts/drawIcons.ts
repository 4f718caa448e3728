// Draws mobile/assets: a field's outline with its vertex handles, as the editor shows it.
import sharp from 'sharp';
import { colors } from '@/theme';

const CORNERS = [
  [27, 33],
  [69, 24],
  [78, 62],
  [52, 79],
  [23, 67],
];

function picture(scale: number, background: string): Buffer {
  const handles = CORNERS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="5.5"/>`).join('');
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">
      <clipPath id="field"><polygon points="${CORNERS.join(' ')}"/></clipPath>
      <g clip-path="url(#field)">
        <rect width="100" height="100" fill="${colors.selection}"/>
        <path d="M0 50L100 28M0 62L100 40M0 74L100 52M0 86L100 64" stroke="${colors.onDarkMuted}" stroke-width="3"/>
      </g>
      <polygon points="${CORNERS.join(' ')}" fill="none" stroke="${colors.active}" stroke-width="4"/>
      <g fill="${colors.onDark}" stroke="${colors.page}" stroke-width="2">${handles}</g>
    </g>
  </svg>`);
}

await sharp(picture(1, colors.page)).removeAlpha().png({ palette: true }).toFile('mobile/assets/icon.png');
// Android masks an adaptive icon and a splash picture to a circle of about two thirds of their width.
await sharp(picture(0.8, 'none')).png({ palette: true }).toFile('mobile/assets/mark.png');
