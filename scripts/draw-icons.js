// Draws the phones' icons from web/public/icon.svg. Run it after changing that file.
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const icon = readFileSync('web/public/icon.svg', 'utf8');
const [tile] = icon.match(/<rect[^>]*>/);
const [, brand] = tile.match(/fill="([^"]+)"/);
const car = icon.replace(/<\/?svg[^>]*>/g, '').replace(tile, '');

const svg = (viewBox, shapes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>`;

// Android keeps only the transparency of these, so the windscreen and lights become holes.
const cutOut = car.replace(/fill="(?!#fff")[^"]+"/g, 'fill="#000"');
const silhouette = `<mask id="car">${cutOut}</mask><rect width="64" height="64" fill="#fff" mask="url(#car)"/>`;
// A launcher shows the middle two thirds of an adaptive icon.
const adaptiveBox = '-18 -18 100 100';

const render = (source, size) => sharp(Buffer.from(source), { density: 1200 }).resize(size, size);

async function save(image, file) {
  mkdirSync(dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

const ios = 'ios/DriveThru/Images.xcassets';
// The App Store refuses an icon with transparency, and rounds the corners itself.
await save(render(icon, 1024).flatten({ background: brand }), `${ios}/AppIcon.appiconset/icon.png`);
await save(render(icon, 288), `${ios}/LaunchIcon.imageset/icon.png`);

// Android scales these down for screens of lower density.
const res = 'android/app/src/main/res';
const drawable = (name) => `${res}/drawable-xxxhdpi/${name}.png`;
await save(render(icon, 192), `${res}/mipmap-xxxhdpi/ic_launcher.png`);
await save(render(icon, 384), drawable('launch_icon'));
await save(render(svg(adaptiveBox, car), 432), drawable('ic_launcher_foreground'));
await save(render(svg(adaptiveBox, silhouette), 432), drawable('ic_launcher_monochrome'));
await save(render(svg('10 10 44 44', silhouette), 96), drawable('ic_notification'));
