import { Badge } from '../core/Badge'

const BADGES = {
  inSeason: { label: 'In season', icon: 'leaf', color: 'success', backgroundColor: 'successSurface' },
  allYear: { label: 'All year', icon: 'autorenew' },
  outOfSeason: { label: 'Out of season', icon: 'leaf-off' },
}

export function SeasonBadge({ status }) {
  return <Badge {...BADGES[status]} />
}
