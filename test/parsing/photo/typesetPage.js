// Builds what a recognizer returns for a page of monospaced text. Positions are in characters and lines.
const CHARACTER_WIDTH = 15
const LINE_HEIGHT = 30
const LINE_PITCH = 40

/** Returns the lines of one column whose first line is at `x`, `y`. Leading spaces indent; '' leaves a line blank. */
export function typesetColumn(texts, { x = 0, y = 0, scale = 1 } = {}) {
  return texts.flatMap((indentedText, index) => {
    const text = indentedText.trimStart()
    const frame = {
      left: (x + indentedText.length - text.length) * CHARACTER_WIDTH,
      top: (y + index * scale) * LINE_PITCH,
      width: text.length * CHARACTER_WIDTH * scale,
      height: LINE_HEIGHT * scale,
    }
    return text ? [{ text, frame }] : []
  })
}

export const typesetTitle = (text, position) => typesetColumn([text], { scale: 2, ...position })

export function createPage(...columns) {
  const lines = columns.flat()
  return { lines: lines.map(line => line.text), frames: lines.map(line => line.frame) }
}

/** Returns `page` with the frames that it has when turned clockwise by `degrees`. */
export function rotatePage(page, degrees) {
  const [sine, cosine] = [Math.sin, Math.cos].map(getRatio => getRatio((degrees * Math.PI) / 180))
  const frames = page.frames.map(frame => {
    const [centerX, centerY] = [frame.left + frame.width / 2, frame.top + frame.height / 2]
    const width = frame.width * Math.abs(cosine) + frame.height * Math.abs(sine)
    const height = frame.width * Math.abs(sine) + frame.height * Math.abs(cosine)
    const left = centerX * cosine - centerY * sine - width / 2
    return { left, top: centerX * sine + centerY * cosine - height / 2, width, height }
  })
  return { lines: page.lines, frames }
}

export const createSidebarPage = () =>
  createPage(
    typesetTitle('Leek and Potato Soup'),
    typesetColumn(['Serves 4 · 35 min'], { y: 2 }),
    typesetColumn(
      [
        'Ingredients',
        '2 leeks, trimmed and',
        '  thinly sliced',
        '400 g potatoes',
        '1 tbsp olive oil',
        '1 l stock',
        'Salt',
      ],
      { y: 4 },
    ),
    typesetColumn(
      [
        'Method',
        '1. Soften the leeks in the oil over a low',
        '   heat for 10 minutes.',
        '2. Add the potatoes and the stock, and sim-',
        '   mer until tender.',
        '3. Blend, season and serve.',
      ],
      { x: 26, y: 4 },
    ),
  )
