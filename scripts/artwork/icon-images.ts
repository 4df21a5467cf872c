import { APP_ICONS, type AppIcon } from '@/domain/settings';

interface IconImage {
  name: string;
  size: number;
  /** SVG elements on a 240 by 240 canvas. */
  content: string;
  isOpaque?: boolean;
}

const ICON_PALETTES: Record<AppIcon, { top: string; bottom: string; disc: string; leaf: string }> =
  {
    default: { top: '#DCFCE7', bottom: '#A7F3C0', disc: '#FAFFF5', leaf: '#F59E0B' },
    autumn: { top: '#FFD88A', bottom: '#FBA33C', disc: '#FFF4DB', leaf: '#DC3D12' },
    night: { top: '#1E2A5A', bottom: '#0B1020', disc: '#2F3F7A', leaf: '#FDE68A' },
    blossom: { top: '#FCD5E8', bottom: '#F9A8D4', disc: '#FFF1F7', leaf: '#EC4899' },
  };

/** The eye white, mouth and stripes, which are holes in a single-colour icon. */
const CUTOUT_COLORS = ['#FFFFFF', '#0B5D37', '#4ADE80'];
/** Android masks an adaptive icon to a circle of 66/108 of its width. */
const ADAPTIVE_SCALE = 0.68;

function centerArtwork(artwork: string, scale: number): string {
  return `<g transform="translate(120 120) scale(${scale}) translate(-103 -82)">${artwork}</g>`;
}

function drawAppIcon(mascot: string, appIcon: AppIcon): string {
  const { top, bottom, disc, leaf } = ICON_PALETTES[appIcon];
  const branch = `
    <path d="M-40 140C40 120 130 130 250 112" stroke="#8A5A36" stroke-width="12"/>
    <g transform="translate(150 126) rotate(155)">
      <path d="M0 0C-15-7-13-26 0-39 13-26 15-7 0 0Z" fill="${leaf}"/>
      <path d="M0-5V-28" stroke="${disc}" stroke-width="1.5" stroke-linecap="round"/>
    </g>`;
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient>
    <rect width="240" height="240" fill="url(#background)"/>
    <circle cx="140" cy="104" r="84" fill="${disc}"/>
    ${centerArtwork(branch + mascot, 1.06)}`;
}

function drawSilhouette(mascot: string, scale: number): string {
  const mask = mascot.replace(/#[\dA-F]{6}/g, (color) =>
    CUTOUT_COLORS.includes(color) ? 'black' : 'white',
  );
  return `
    <mask id="silhouette">${centerArtwork(mask, scale)}</mask>
    <rect width="240" height="240" fill="white" mask="url(#silhouette)"/>`;
}

export function createIconImages(mascotSvg: string): IconImage[] {
  const mascot = mascotSvg.replace('<svg', '<g').replace('</svg>', '</g>');
  const appIcons = APP_ICONS.map((appIcon) => ({
    name: appIcon === 'default' ? 'icon' : `icon-${appIcon}`,
    size: 1024,
    content: drawAppIcon(mascot, appIcon),
    isOpaque: true,
  }));
  return [
    ...appIcons,
    { name: 'adaptive-icon', size: 1024, content: centerArtwork(mascot, ADAPTIVE_SCALE) },
    { name: 'monochrome-icon', size: 1024, content: drawSilhouette(mascot, ADAPTIVE_SCALE) },
    { name: 'notification-icon', size: 96, content: drawSilhouette(mascot, 1.2) },
    { name: 'splash', size: 768, content: centerArtwork(mascot, 1) },
    { name: 'mascot', size: 144, content: centerArtwork(mascot, 1.28) },
  ];
}
