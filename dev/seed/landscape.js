const PALETTES = {
  dawn: {
    sky: ['#9ccbe8', '#ffe3bd'],
    sun: '#fffaf0',
    sunX: 1060,
    mountains: '#8aa6c8',
    hills: ['#4d8b76', '#215847'],
    river: '#a5defa',
    trees: '#173f33',
  },
  winter: {
    sky: ['#5f9fd6', '#e3f1fb'],
    sun: '#ffffff',
    sunX: 330,
    mountains: '#a9c1de',
    hills: ['#dfeaf5', '#f8fbff'],
    river: '#5aa9dd',
    trees: '#2b5560',
  },
  autumn: {
    sky: ['#f08a5d', '#ffe0a3'],
    sun: '#fff4d6',
    sunX: 880,
    mountains: '#a86a78',
    hills: ['#c9803a', '#7c4422'],
    river: '#ffd9a0',
    trees: '#3f2a1d',
  },
  night: {
    sky: ['#0a1740', '#1f9e8e'],
    sun: '#e9f3ff',
    sunX: 1350,
    mountains: '#1b3f6b',
    hills: ['#12335a', '#0a2240'],
    river: '#5fe0cf',
    trees: '#051528',
  },
};

// Each entry is [x, y, scale].
const TREE_POSITIONS = [
  [110, 900, 2.6],
  [270, 870, 1.9],
  [400, 840, 1.3],
  [1230, 850, 1.4],
  [1360, 880, 2],
  [1510, 920, 2.8],
];

const drawTree = ([x, y, scale]) =>
  `<path transform="translate(${x} ${y}) scale(${scale})"
     d="M0-110 20-68H10L32-32H18L42 4H5v14H-5V4h-37l24-36h-14l22-36h-10z"/>`;

/** Returns an SVG river valley in one of `PALETTES`. */
const drawLandscape = paletteName => {
  const palette = PALETTES[paletteName];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1000">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${palette.sky[0]}"/><stop offset=".6" stop-color="${palette.sky[1]}"/>
    </linearGradient>
    <rect width="1600" height="1000" fill="url(#sky)"/>
    <circle cx="${palette.sunX}" cy="400" r="90" fill="${palette.sun}"/>
    <path fill="${palette.mountains}" d="M0 560 210 380l170 130 230-190 280 250 170-90 210-130 330 240v410H0z"/>
    <path fill="${palette.hills[0]}" d="M0 620q380-110 790 60 400-170 810-50v370H0z"/>
    <path fill="${palette.hills[1]}" d="M0 810q800-160 1600 0v190H0z"/>
    <path fill="${palette.river}" d="M780 678q150 50 10 120T540 1000h520q-220-90-140-170T780 678z"/>
    <g fill="${palette.trees}">${TREE_POSITIONS.map(drawTree).join('')}</g>
  </svg>`;
};

module.exports = {drawLandscape};
