// Redraws the app's icons from assets/images/mark.svg and cuts its fonts down to the characters in use.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const subsetFont = require('subset-font');

const ASSETS = path.join(__dirname, '../mobile/assets');
const WEB_ICONS = path.join(__dirname, '../mobile/public/icons');
const GROUND = '#0A0A0F';
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER_WEIGHTS = ['400Regular', '600SemiBold', '800ExtraBold'];

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i));
// Anything else is drawn in the system's font.
const LATIN = `${range(0x20, 0x7e)}${range(0xa0, 0x17f)}–—‘’“”•…€→`;

async function cutFont(source, name, characters) {
  const options = { targetFormat: 'truetype', noLayoutClosure: true };
  fs.writeFileSync(
    path.join(ASSETS, 'fonts', name),
    await subsetFont(fs.readFileSync(require.resolve(source)), characters, options),
  );
}

async function drawMark(name, size, margin, background) {
  const mark = await sharp(path.join(ASSETS, 'images/mark.svg'), { density: 600 })
    .resize(size - 2 * margin)
    .png()
    .toBuffer();
  await sharp({
    create: {
      width: size,
      height: size,
      channels: background ? 3 : 4,
      background: background ?? '#00000000',
    },
  })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(path.resolve(ASSETS, 'images', name));
}

/** Keeps the icons whose names the source has as strings. `IconName` then fails to compile for any other. */
async function cutIcons() {
  const source = path.join(ASSETS, '../src');
  const code = fs
    .readdirSync(source, { recursive: true })
    .filter((name) => /(?<!\.spec)\.tsx?$/.test(name))
    .map((name) => fs.readFileSync(path.join(source, name), 'utf8'));
  const strings = new Set(code.join('').match(/(?<=['"])[a-z-]+(?=['"])/g));
  const glyphs = Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`)).filter(([name]) =>
    strings.has(name),
  );
  fs.writeFileSync(
    path.join(ASSETS, 'fonts/icons.json'),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
  await cutFont(
    `${IONICONS}/Fonts/Ionicons.ttf`,
    'Ionicons.ttf',
    String.fromCodePoint(...glyphs.map(([, code]) => code)),
  );
}

async function main() {
  await cutIcons();
  for (const weight of INTER_WEIGHTS) {
    await cutFont(
      `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
      `Inter-${weight.slice(3)}.ttf`,
      LATIN,
    );
  }
  fs.copyFileSync(
    require.resolve('@expo-google-fonts/inter/LICENSE_FONT'),
    path.join(ASSETS, 'fonts/Inter-LICENSE.txt'),
  );
  await drawMark('icon.png', 1024, 170, GROUND);
  await drawMark('adaptive-icon.png', 1024, 270);
  await drawMark('mark.png', 256, 0);
  await drawMark('favicon.png', 48, 0);
  await drawMark(`${WEB_ICONS}/192.png`, 192, 32, GROUND);
  await drawMark(`${WEB_ICONS}/512.png`, 512, 85, GROUND);
  await drawMark(`${WEB_ICONS}/maskable.png`, 512, 120, GROUND);
}

void main();
