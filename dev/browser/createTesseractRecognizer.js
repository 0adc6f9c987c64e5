import { createWorker, OEM, PSM } from 'tesseract.js'

// A phone's engine ends a line at a gap wider than about this many line heights. Tesseract reads across the gap.
const MAX_GAP_IN_LINE_HEIGHTS = 2

async function startWorker() {
  const directoryUrl = `${window.location.origin}/recognizer`
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${directoryUrl}/worker.min.js`,
    corePath: `${directoryUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: directoryUrl,
    cacheMethod: 'none',
    // Without a handler, a failed job also throws globally, in addition to rejecting.
    errorHandler() {},
  })
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' })
  return worker
}

function splitAtWideGaps(line) {
  const maxGap = (line.bbox.y1 - line.bbox.y0) * MAX_GAP_IN_LINE_HEIGHTS
  const segments = []
  for (const word of line.words.filter(({ text }) => text.trim())) {
    const previousWord = segments.at(-1)?.at(-1)
    if (previousWord && word.bbox.x0 - previousWord.bbox.x1 <= maxGap) segments.at(-1).push(word)
    else segments.push([word])
  }
  return segments
}

function getFrame(words) {
  const boxes = words.map(word => word.bbox)
  const left = Math.min(...boxes.map(box => box.x0))
  const top = Math.min(...boxes.map(box => box.y0))
  const right = Math.max(...boxes.map(box => box.x1))
  const bottom = Math.max(...boxes.map(box => box.y1))
  return { left, top, width: right - left, height: bottom - top }
}

export function createTesseractRecognizer(fileStorage) {
  let workerPromise = null

  async function recognize(uri) {
    workerPromise ??= startWorker()
    const worker = await workerPromise
    const { data } = await worker.recognize(new Blob([fileStorage.readUri(uri)]), {}, { blocks: true })

    const segments = (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .flatMap(splitAtWideGaps)
    return { lines: segments.map(words => words.map(word => word.text).join(' ')), frames: segments.map(getFrame) }
  }

  return { recognize }
}
