:root {
  --background: #fafaf7;
  --surface: #efede3;
  --text: #292521;
  --primary: #a94a28;
  --inverse-primary: #eb9877;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1b1916;
    --surface: #2a2722;
    --text: #f3f0e7;
    --primary: #eb9877;
    --inverse-primary: #a94a28;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--background);
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this sets a phone's insets on the element that measures them. */
body > [style*='safe-area-inset'] {
  padding: 44px 0 20px !important;
}

[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

#splash,
.desktop {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  background: var(--surface);
  color: var(--text);
}

#splash {
  font:
    500 38px 'EB Garamond',
    serif;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100% - 32px);
  border: 0;
  border-radius: 36px;
  box-shadow: 0 8px 40px #0004;
}

.desktop aside {
  position: absolute;
  left: calc(50% + 235px);
  font: 14px/22px system-ui;
}

.desktop h2 {
  margin: 20px 0 4px;
  font-size: 14px;
}

.desktop aside :is(a, code) {
  display: block;
  color: var(--primary);
  font: inherit;
  white-space: nowrap;
  user-select: all;
}

@media (max-width: 1100px) {
  .desktop aside {
    display: none;
  }
}

.snackbar {
  position: fixed;
  inset: auto 12px 124px;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 8px 0 16px;
  border-radius: 6px;
  background: var(--text);
  box-shadow: 0 3px 10px #0005;
  color: var(--surface);
  font: 14px/20px system-ui;
}

.snackbar span {
  flex: 1;
  padding: 14px 0;
}

.snackbar button,
.chooser button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.snackbar button {
  color: var(--inverse-primary);
}

.chooser {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  padding: 4px 16px 24px;
  border: 0;
  border-radius: 20px 20px 0 0;
  outline: none;
  background: var(--surface);
  color: var(--text);
  font: 14px/20px system-ui;
}

.chooser::backdrop {
  background: #0007;
}

.chooser .samples {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 12px;
}

.chooser .samples button {
  padding: 0;
  color: var(--text);
  font-size: 12px;
  font-weight: 400;
}

.chooser img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 4;
  margin-bottom: 4px;
  border-radius: 8px;
  object-fit: cover;
}

.chooser [aria-pressed='true'] img {
  outline: 3px solid var(--primary);
}

.chooser footer {
  display: flex;
  justify-content: space-between;
  margin-top: 8px;
}

.chooser button:disabled {
  opacity: 0.4;
}

/* A phone's scroll view keeps its offset when its content moves. The browser would follow the first visible element. */
* {
  overflow-anchor: none;
}
