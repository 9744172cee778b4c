import { readFileSync } from "node:fs";
import sharp from "sharp";
import { COLORS } from "@/theme/colors";

const ICON_DIRECTORY = "assets/icons";
const ON_GREEN_CSS = ".arc { stroke: white } .egg { fill: #F7E7D0 }";
const MONOCHROME_CSS = ".arc { stroke: white } .egg { fill: white } .shading { display: none }";

/** `logoSize` is the side of the logo inside the square image. `css` recolours logo.svg. */
type IconSpec = { name: string; size: number; logoSize: number; css: string; background?: string };

// An adaptive icon keeps its logo within the central 66/108, which every launcher mask leaves visible.
const ICONS: IconSpec[] = [
  { name: "icon", size: 1024, logoSize: 780, css: ON_GREEN_CSS, background: COLORS.light.primary },
  { name: "adaptive-foreground", size: 1024, logoSize: 540, css: ON_GREEN_CSS },
  { name: "adaptive-monochrome", size: 1024, logoSize: 540, css: MONOCHROME_CSS },
  { name: "notification", size: 96, logoSize: 88, css: MONOCHROME_CSS },
  { name: "splash-light", size: 640, logoSize: 640, css: `.arc { stroke: ${COLORS.light.primary} }` },
  { name: "splash-dark", size: 640, logoSize: 640, css: `.arc { stroke: ${COLORS.dark.primary} }` },
];

async function writeIcon({ name, size, logoSize, css, background }: IconSpec): Promise<void> {
  const logo = await sharp(readFileSync(`${ICON_DIRECTORY}/logo.svg`), { svg: { stylesheet: css }, density: 400 })
    .resize(logoSize)
    .toBuffer();
  // The App Store rejects an icon with an alpha channel.
  const image = sharp(logo).extend({ ...getMargins((size - logoSize) / 2), background: background ?? "transparent" });
  await (background ? image.flatten({ background }) : image).toFile(`${ICON_DIRECTORY}/${name}.png`);
}

function getMargins(margin: number): sharp.ExtendOptions {
  return { top: margin, bottom: margin, left: margin, right: margin };
}

Promise.all(ICONS.map(writeIcon));
