import { computed } from 'mobx'

/** Annotates a getter whose value stays cached while no screen observes it. */
export const cachedComputed = computed({ keepAlive: true })
