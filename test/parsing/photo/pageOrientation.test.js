import { getRotationCandidates, scorePageLegibility } from '../../../app/parsing/photo/pageOrientation'
import { createPage, createSidebarPage, rotatePage, typesetColumn } from './typesetPage'

const page = createSidebarPage()
const gibberishPage = createPage(typesetColumn(['dnos 0jej0d pue yaa]', 'ulw GE + p SeAIaS', 'SJUaIpaJbu] poula']))

test.each([
  ['an upright page', page, []],
  ['an upright page without frames', { lines: page.lines }, []],
  ['tall frames', rotatePage(page, 90), [90, 270]],
  ['legible text with upside-down frames', rotatePage(page, 180), [180]],
  ['gibberish', gibberishPage, [180, 90, 270]],
  ['no lines', { lines: [], frames: [] }, [180, 90, 270]],
])('lists the rotations for %s', (_, recognizedPage, expectedRotations) => {
  expect(getRotationCandidates(recognizedPage)).toEqual(expectedRotations)
})

test('scores words above gibberish', () => {
  expect(scorePageLegibility(page)).toBeGreaterThan(scorePageLegibility(gibberishPage))
})

test.each([90, 180])('scores upright frames above the same words rotated by %d degrees', degrees => {
  expect(scorePageLegibility(page)).toBeGreaterThan(scorePageLegibility(rotatePage(page, degrees)))
})
