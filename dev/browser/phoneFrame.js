import { SAMPLE_LINKS } from '../standIns/fixturePages'
import { createElement } from './createElement'

const MAX_PHONE_WIDTH = 500

const EXAMPLE_QUERIES = {
  'Demo library': '?library=demo',
  'Fresh install': '?library=empty',
  June: '?month=6',
  Offline: '?network=offline',
  'Large text': '?textScale=2',
}

export function shouldShowPhoneFrame(options) {
  return window.innerWidth > MAX_PHONE_WIDTH && options.frame !== 'none'
}

/** Loads this page again in a phone-sized iframe, so that the window that the app measures is the phone's screen. */
export function showPhoneFrame() {
  const frame = createElement('iframe', { src: window.location.href, title: 'Pipkin' })
  const sidebar = createElement('aside', {}, [
    createElement('h2', {}, ['Try']),
    ...Object.entries(EXAMPLE_QUERIES).map(([label, href]) => createElement('a', { href }, [label])),
    createElement('h2', {}, ['Sample links']),
    ...Object.values(SAMPLE_LINKS).map(link => createElement('code', {}, [link])),
  ])
  document.body.replaceChildren(createElement('main', { className: 'desktop' }, [frame, sidebar]))
}
