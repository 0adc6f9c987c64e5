import { LinearTransition } from 'react-native-reanimated'

import { MOTION_DURATION_MS } from './tokens'

/** Moves a reordered row to its new position. It follows the system's reduced-motion setting by default. */
export const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS)
