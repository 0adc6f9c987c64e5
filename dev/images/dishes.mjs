import {
  addShadow,
  addTexture,
  defineGradient,
  drawRing,
  drawScatter,
  FORK,
  getRandom,
  LEAF,
  positionAt,
  renderTableScene,
} from './drawing.mjs'

const PASTRY_GRADIENT = defineGradient('pastry', ['#f5d592', '#e3ac58', '#b9752c'])

const STRAWBERRY = `
  <path d="M0-56C22-50 46-8 44 20C42 46 16 50 0 46C-16 50-42 46-44 20C-46-8-22-50 0-56Z" fill="url(#strawberry)"/>
  ${[
    [0, -38],
    [-13, -22],
    [13, -22],
    [-25, -3],
    [0, -6],
    [25, -3],
    [-13, 12],
    [13, 12],
    [-30, 22],
    [30, 22],
    [0, 28],
    [-17, 35],
    [17, 35],
  ]
    .map(
      ([x, y]) =>
        `<ellipse cx="${x}" cy="${y}" rx="1.6" ry="2.8" fill="#f6d277" stroke="#8e0f1699" stroke-width="1.6"/>`,
    )
    .join('')}
  <path d="M-12-38Q-28-18-31 8" stroke="#fff" stroke-opacity=".4" stroke-width="5" stroke-linecap="round" fill="none"/>`

const MUSHROOM_SLICE = `
  <path d="M-46 8C-50-48 50-48 46 8C40 20 22 14 13 8L16 44Q0 51-16 44L-13 8C-22 14-40 20-46 8Z" fill="url(#mushroom)" stroke="#6b4020" stroke-width="2"/>
  <path d="M-45 6C-48-46 48-46 45 6" fill="none" stroke="#5a3216" stroke-width="7" stroke-linecap="round"/>
  <path d="M-38 9Q-26-10-13 7Q-24 16-38 9M38 9Q26-10 13 7Q24 16 38 9" fill="#4b2a14"/>`

function drawTomatoSlice(index) {
  const seeds = drawScatter(5, 9, () => '<ellipse rx="3.4" ry="1.9" fill="#f7dc8a"/>')
  return addShadow(`
    <circle r="62" fill="url(#${index % 4 === 2 ? 'yellowTomato' : 'redTomato'})" stroke="#8f200c88" stroke-width="3"/>
    ${drawRing(5, 33, () => `<path d="M-18-9Q0-24 18-9Q14 13 0 15Q-14 13-18-9Z" fill="#8c1d0666"/>${seeds}`)}`)
}

export function drawStrawberryTart() {
  const drawBerry = index =>
    addShadow(
      `<g transform="scale(${getRandom(index, 0.95, 1.1)}) rotate(${getRandom(index + 9, -9, 9)})">${STRAWBERRY}</g>`,
    )
  const wholeBerry =
    STRAWBERRY + positionAt(0, 48, 0, `<g transform="scale(.45 .32)">${drawRing(7, 42, () => LEAF)}</g>`)

  return renderTableScene({
    tableColor: '#d9c3a0',
    napkinColor: '#8fa6ad',
    plateColor: '#f6f3ec',
    definitions: [PASTRY_GRADIENT, defineGradient('strawberry', ['#f65a48', '#d9222a', '#a10f1c'])],
    food: [
      addShadow(
        addTexture(
          `<circle r="322" fill="#cf9447"/>${drawRing(44, 314, () => '<ellipse rx="24" ry="25" fill="url(#pastry)"/>')}`,
        ),
      ),
      addTexture('<circle r="294" fill="#fdf0cf" stroke="#b9752c88" stroke-width="5"/>'),
      drawRing(17, 230, drawBerry),
      drawRing(12, 152, drawBerry),
      drawRing(6, 76, drawBerry),
      addShadow(`<g transform="scale(.8)">${drawRing(3, 34, () => LEAF)}</g>`),
      drawScatter(900, 350, index => `<circle r="${getRandom(index, 0.4, 1.4)}" fill="#fffb"/>`),
    ].join(''),
    props: [
      positionAt(470, -290, 40, wholeBerry),
      positionAt(520, -180, 160, wholeBerry),
      positionAt(440, 320, -70, wholeBerry),
      positionAt(-480, 170, -14, FORK),
    ].join(''),
  })
}

export function drawMushroomRisotto() {
  const riceColors = ['#f6e9c4', '#efdcab', '#fbf2d8', '#e7cf98']
  const drawGrain = index =>
    `<ellipse rx="12" ry="5.6" fill="${riceColors[index % 4]}" stroke="#b8965544" stroke-width="1.5"/><path d="M-6-2H4" stroke="#fff9" stroke-width="1.6" stroke-linecap="round"/>`

  return renderTableScene({
    tableColor: '#7a5638',
    napkinColor: '#d8ceb6',
    plateColor: '#51707a',
    definitions: [defineGradient('mushroom', ['#e9c993', '#c8975a', '#96602c'])],
    food: [
      addShadow(addTexture(`<circle r="272" fill="#dfc589"/>${drawScatter(2100, 276, drawGrain)}`)),
      addTexture(drawScatter(22, 225, () => addShadow(MUSHROOM_SLICE))),
      addShadow(drawScatter(11, 170, () => '<path d="M-26-8L20-14L29 5L-18 12Z" fill="#fdf3cf" opacity=".95"/>')),
      addShadow(drawScatter(70, 255, () => '<path d="M-7-3L-1-7L3-3L8-2L4 6L-4 5Z" fill="url(#leaf)"/>')),
      drawScatter(190, 285, index => `<circle r="${getRandom(index, 0.8, 2.2)}" fill="#2d2014"/>`),
    ].join(''),
    props: [
      positionAt(-480, 170, -14, FORK),
      positionAt(470, -300, 30, MUSHROOM_SLICE),
      positionAt(515, -200, 130, MUSHROOM_SLICE),
      positionAt(460, 310, 50, LEAF),
    ].join(''),
  })
}

export function drawTomatoGalette() {
  const drawFold = () => addShadow('<path d="M-112-6Q0-62 116-12L96 44Q0 22-84 50Z" fill="url(#pastry)"/>')

  return renderTableScene({
    tableColor: '#a67c52',
    napkinColor: '#77875a',
    plateColor: '#f3eee2',
    definitions: [
      PASTRY_GRADIENT,
      defineGradient('redTomato', ['#f58462', '#e8492b', '#cc2d17']),
      defineGradient('yellowTomato', ['#fcd97a', '#f5b436', '#e58f1c']),
    ],
    food: [
      addTexture(
        `<circle r="300" fill="#dfa64e"/>${drawRing(14, 205, drawTomatoSlice)}${drawRing(8, 112, drawTomatoSlice)}${drawRing(2, 28, drawTomatoSlice)}`,
      ),
      addTexture(drawRing(10, 296, drawFold)),
      addShadow(drawScatter(8, 215, () => `<g transform="scale(.85)">${LEAF}</g>`)),
      drawScatter(220, 320, index => `<rect width="4" height="2.5" fill="${index % 3 ? '#fdf3d5' : '#2d2014'}"/>`),
    ].join(''),
    props: [
      positionAt(-480, 170, -14, FORK),
      positionAt(480, -290, 0, drawTomatoSlice(0)),
      positionAt(450, 320, 50, LEAF),
      positionAt(510, 260, 110, LEAF),
    ].join(''),
  })
}
