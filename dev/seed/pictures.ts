import sharp from 'sharp';

import { getNoise } from './generateSamples';

const WIDTH = 1200;
const HEIGHT = 900;
const RIDGE_COUNT = 5;
const SHORE_Y = 600;

interface Scene {
  /** Selects the outline of the mountains and the positions of the trees. */
  seed: number;
  /** From the top to the horizon. */
  skyColors: [string, string, string];
  /** The nearest ridge has this color; farther ones fade into the sky. */
  landColor: string;
  sun: { x: number; y: number };
  hasLake?: boolean;
}

const SCENES = {
  sunrise: {
    seed: 1,
    skyColors: ['#5B6FC7', '#F49AA0', '#FFD9A0'],
    landColor: '#2B2457',
    sun: { x: 760, y: 330 },
  },
  forest: {
    seed: 7,
    skyColors: ['#6FC1D6', '#C5EBDD', '#F4F6D5'],
    landColor: '#0E4438',
    sun: { x: 470, y: 190 },
  },
  alpine: {
    seed: 12,
    skyColors: ['#2F7FD6', '#8CC6F2', '#E6F4FD'],
    landColor: '#14365E',
    sun: { x: 800, y: 160 },
  },
  autumn: {
    seed: 21,
    skyColors: ['#E98A4E', '#F9C074', '#FFEBC0'],
    landColor: '#5C2118',
    sun: { x: 560, y: 290 },
  },
  morningLake: {
    seed: 4,
    skyColors: ['#3E9BC0', '#A8DDE0', '#FFEFCB'],
    landColor: '#123F4D',
    sun: { x: 640, y: 230 },
    hasLake: true,
  },
  eveningLake: {
    seed: 16,
    skyColors: ['#3A3380', '#D9648A', '#FFC078'],
    landColor: '#24173F',
    sun: { x: 520, y: 300 },
    hasLake: true,
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;

/** Returns a landscape as a JPEG. */
export function renderPicture(sceneName: SceneName): Promise<Buffer> {
  return sharp(Buffer.from(drawScene(SCENES[sceneName])))
    .jpeg({ quality: 92 })
    .toBuffer();
}

function drawScene(scene: Scene): string {
  const [topColor, middleColor, horizonColor] = scene.skyColors;
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) => drawRidge(scene, index));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${topColor}"/>
      <stop offset="0.28" stop-color="${middleColor}"/>
      <stop offset="0.5" stop-color="${horizonColor}"/>
    </linearGradient>
    <linearGradient id="land" x2="0" y2="1">
      <stop stop-color="${scene.landColor}"/>
      <stop offset="1" stop-color="${scene.landColor}" stop-opacity="0.7"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#FFFBE8" stop-opacity="0.8"/>
      <stop offset="1" stop-color="#FFFBE8" stop-opacity="0"/>
    </radialGradient>
    <g id="landscape">
      <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
      <circle cx="${scene.sun.x}" cy="${scene.sun.y}" r="280" fill="url(#glow)"/>
      <circle cx="${scene.sun.x}" cy="${scene.sun.y}" r="58" fill="#FFFDF2"/>
      ${ridges.join('')}
    </g>
    ${scene.hasLake ? drawLake(scene) : ''}
  </svg>`;
}

/** Ridge 0 is the farthest and steepest. The nearest two have trees. */
function drawRidge({ seed, skyColors, hasLake }: Scene, index: number): string {
  const baseY = 390 + index * (hasLake ? 46 : 108);
  const amplitude = 130 - index * (hasLake ? 29 : 19);
  const treeHeight = Math.max(0, index - 2) * (hasLake ? 30 : 72);
  const points: string[] = [];
  const trees: string[] = [];
  for (let x = 0; x <= WIDTH; x += 24) {
    const y =
      baseY + amplitude * (getNoise(x / 170, seed + 5 * index) + 0.08 * getNoise(x / 19, seed));
    points.push(`${x},${y}`);
    if (getNoise(x / 110, seed + index) > -0.05) {
      trees.push(drawTree(x, y + 8, treeHeight * (1 + 0.5 * getNoise(x, seed))));
    }
  }
  const outline = `M0,${HEIGHT} L${points.join(' ')} V${HEIGHT} Z ${trees.join(' ')}`;
  return `<path d="${outline}" fill="${skyColors[1]}"/>
    <path d="${outline}" fill="url(#land)" opacity="${(index + 1) / RIDGE_COUNT}"/>`;
}

/** Returns the path of a fir: four stacked triangles. */
function drawTree(x: number, groundY: number, height: number): string {
  const tiers = [0, 1, 2, 3].map((tierIndex) => {
    const halfWidth = height * (0.2 - 0.04 * tierIndex);
    const baseY = groundY - height * 0.21 * tierIndex;
    return `M${x - halfWidth},${baseY} L${x},${baseY - height * 0.37} ${x + halfWidth},${baseY} Z`;
  });
  return tiers.join(' ');
}

function drawLake({ seed, skyColors, sun }: Scene): string {
  const ripples = Array.from({ length: 16 }, (_, index) => {
    const width = 90 + index * 14 + 90 * getNoise(index * 3, seed);
    const x = sun.x - width / 2 + 130 * getNoise(index * 7, seed);
    return `<rect x="${x}" y="${SHORE_Y + 14 + index * 18}" width="${width}" height="3" rx="2"/>`;
  });
  return `<clipPath id="water"><rect y="${SHORE_Y}" width="${WIDTH}" height="${HEIGHT}"/></clipPath>
    <g clip-path="url(#water)">
      <use href="#landscape" transform="translate(0 ${2 * SHORE_Y}) scale(1 -1)"/>
      <rect width="${WIDTH}" height="${HEIGHT}" fill="${skyColors[0]}" opacity="0.3"/>
      <g fill="white" opacity="0.3">${ripples.join('')}</g>
    </g>`;
}
