export const EGG_WIDTH = 100;
export const EGG_HEIGHT = 130;
export const EGG_OUTLINE = "M50 2C73 2 96 43 96 78C96 108 76 128 50 128C24 128 4 108 4 78C4 43 27 2 50 2Z";

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const BLOTCHES = [
  "M20 38c3-9 12-13 16-9s-1 8-2 14-7 11-11 8-5-7-3-13Z",
  "M62 52c5-5 15-3 17 3s-3 7-6 11-11 4-13-1 -1-9 2-13Z",
  "M84 70c5-3 13 0 13 6s-5 11-10 8-7-11-3-14Z",
  "M30 88c4-4 11-3 13 1s0 10-5 11-12-7-8-12Z",
  "M62 110c5-6 15-7 17-2s-3 14-9 15-12-7-8-13Z",
  "M54 18c3-2 8 0 9 4s-3 6-6 5-6-6-3-9Z",
  "M5 72c3-3 8-1 9 3s-2 9-6 8-5-8-3-11Z",
].join("");

/** Returns one path of `dotCount` dots in five sizes, spread evenly over the egg on a sunflower spiral. */
function createSpecklePath(dotCount: number, maxRadius: number): string {
  return Array.from({ length: dotCount }, (_, index) => {
    const distance = Math.sqrt((index + 0.5) / dotCount);
    const angle = index * GOLDEN_ANGLE + Math.sin(index * index) / 4;
    const x = (50 + 46 * distance * Math.cos(angle)).toFixed(1);
    const y = (68 + 62 * distance * Math.sin(angle)).toFixed(1);
    const radius = (maxRadius * (2 + ((index * 3) % 5))) / 6;
    return `M${x} ${y}a${radius} ${radius} 0 1 1 0 0.01Z`;
  }).join("");
}

export const MARKING_PATHS = { fine: createSpecklePath(64, 1.5), large: BLOTCHES + createSpecklePath(26, 2.4) };
