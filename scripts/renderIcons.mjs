// Renders the PNG files that app.json names from assets/pipkin.svg: npm run icons
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { launchBrowser } from './support/browser.mjs'

const ASSET_DIRECTORY = new URL('../assets/', import.meta.url)
const VIEW_BOX_SIZE = 1024

const LIGHT_SURFACE = '#efede3'
const DARK_COLORS = '--clay-dark: #b85733; --hollow: #5a2411; --steam: #8a8370; --leaf: #8fa95c; --leaf-light: #b5cb8a'
// A luminance mask: white is opaque and black is transparent.
const MASK_COLORS = [
  ...['clay', 'clay-dark', 'shade', 'rim', 'leaf', 'leaf-light', 'steam'].map(name => `--${name}: #fff`),
  ...['hollow', 'broth', 'slip'].map(name => `--${name}: #000`),
].join(';')

// Android shows the central 66/108 of an adaptive icon under every mask, and crops its splash image to a circle.
const ICONS = [
  { fileName: 'icon.png', size: 1024, scale: 1, background: LIGHT_SURFACE },
  { fileName: 'icon-dark.png', size: 1024, scale: 1, colors: DARK_COLORS },
  { fileName: 'adaptive-icon.png', size: 1024, scale: 0.66 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, scale: 0.66, isMonochrome: true },
  { fileName: 'notification-icon.png', size: 96, scale: 1.24, isMonochrome: true },
  { fileName: 'splash.png', size: 1024, scale: 1 },
  { fileName: 'splash-dark.png', size: 1024, scale: 1, colors: DARK_COLORS },
]

function createPageHtml(drawing, { scale, background = 'transparent', colors = '', isMonochrome = false }) {
  const offset = (VIEW_BOX_SIZE * (1 - scale)) / 2
  const scaledDrawing = `<g transform="translate(${offset} ${offset}) scale(${scale})">${drawing}</g>`
  const content = isMonochrome
    ? `<mask id="silhouette" style="${MASK_COLORS}">${scaledDrawing}</mask>
       <rect width="100%" height="100%" fill="#fff" mask="url(#silhouette)" />`
    : scaledDrawing
  return `<body style="margin: 0; background: ${background}; ${colors}">
    <svg viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}" style="display: block">${content}</svg>
  </body>`
}

const drawing = readFileSync(new URL('pipkin.svg', ASSET_DIRECTORY), 'utf8')
const browser = await launchBrowser()
try {
  const page = await browser.newPage()
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.size, height: icon.size })
    await page.setContent(createPageHtml(drawing, icon))
    await page.screenshot({
      path: fileURLToPath(new URL(icon.fileName, ASSET_DIRECTORY)),
      omitBackground: !icon.background,
    })
  }
} finally {
  await browser.close()
}
