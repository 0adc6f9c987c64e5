/** What the row and the sheet of each single-choice setting show, by setting name. */
export const PREFERENCES = {
  unitSystem: {
    title: 'Units',
    icon: 'scale-balance',
    options: [
      { value: 'asWritten', title: 'As written', subtitle: 'Each recipe keeps its own units' },
      { value: 'metric', title: 'Metric', subtitle: 'Grams and millilitres' },
      { value: 'imperial', title: 'Imperial', subtitle: 'Ounces, pounds and US cups' },
    ],
  },
  hemisphere: {
    title: 'Seasons',
    icon: 'earth',
    options: [
      { value: 'northern', title: 'Northern hemisphere', subtitle: 'Summer is June to August' },
      { value: 'southern', title: 'Southern hemisphere', subtitle: 'Summer is December to February' },
    ],
  },
  appearance: {
    title: 'Appearance',
    icon: 'theme-light-dark',
    options: [
      { value: 'system', title: 'System', subtitle: 'Follows your phone', icon: 'cellphone' },
      { value: 'light', title: 'Light', icon: 'white-balance-sunny' },
      { value: 'dark', title: 'Dark', icon: 'weather-night' },
    ],
  },
}
