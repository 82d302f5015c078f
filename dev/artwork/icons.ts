import { add, type Path } from './geometry';
import { LEAF_BLADE, LEAF_LENGTH, LEAF_MIDRIB, LEAF_STALK, LEAF_VEINS } from './parts/leaf-outline';

export interface Icon {
  name: string;
  pixels: number;
  /** The leaf's length, as a share of the picture's side. */
  leafSize: number;
  leafColor: string;
  background?: string;
}

const CREAM = '#F7F4ED';
const FOREST = '#2F6B4F';
// Between the light and dark accents, so that one splash picture suits both backgrounds.
const MID_GREEN = '#4F9470';

// Android may mask away all but a circle 66/108 as wide as an adaptive icon.
const INSIDE_ANDROID_MASK = 0.52;

export const ICONS: Icon[] = [
  { name: 'icon', pixels: 1024, leafSize: 0.78, leafColor: CREAM, background: FOREST },
  { name: 'adaptive-icon', pixels: 1024, leafSize: INSIDE_ANDROID_MASK, leafColor: CREAM },
  { name: 'monochrome-icon', pixels: 1024, leafSize: INSIDE_ANDROID_MASK, leafColor: 'white' },
  { name: 'splash', pixels: 1024, leafSize: 0.9, leafColor: MID_GREEN },
  { name: 'notification-icon', pixels: 96, leafSize: 1, leafColor: 'white' },
];

/** One leaning leaf. Its veins are holes, because Android keeps only the outline of some icons. */
export function iconSvg({ pixels, leafSize, leafColor, background = 'none' }: Icon): string {
  const centre = pixels / 2;
  const scale = (pixels * leafSize) / LEAF_LENGTH;
  const veins = [LEAF_MIDRIB, ...LEAF_VEINS].map(pathData).join(' ');

  return `
    <svg width="${pixels}" height="${pixels}" fill="none" stroke-linecap="round">
      <mask id="leaf">
        <g transform="translate(${centre} ${centre}) rotate(32) scale(${scale})
                      translate(0 ${LEAF_LENGTH / 2})">
          <path d="${pathData(LEAF_BLADE)}" fill="white" />
          <path d="${pathData(LEAF_STALK)}" stroke="white" stroke-width="4" />
          <path d="${veins}" stroke="black" stroke-width="2.2" />
        </g>
      </mask>
      <rect width="100%" height="100%" fill="${background}" />
      <rect width="100%" height="100%" fill="${leafColor}" mask="url(#leaf)" />
    </svg>`;
}

function pathData(path: Path): string {
  const commands = path.map(({ at, handleIn }, index) => {
    const before = path[index - 1];
    if (!before) return `M ${at.join()}`;

    return `C ${[add(before.at, before.handleOut), add(at, handleIn), at].join(' ')}`;
  });

  return commands.join(' ');
}
