import { getLinkHost } from '../../../domain/links'
import { useOpenLink } from '../../../hooks/useOpenLink'
import { PhotoSource } from './PhotoSource'
import { SourceCard } from './SourceCard'

/** The origin of the draft under review. `onDraft(draft)` is called each time its pages are read anew. */
export function ImportSource({ job, onDraft }) {
  return job.kind === 'photo' ? <PhotoSource job={job} onDraft={onDraft} /> : <WebSource job={job} />
}

function WebSource({ job }) {
  const openLink = useOpenLink()
  return (
    <SourceCard
      job={job}
      role='link'
      title={`Read from ${getLinkHost(job.inputUri)}`}
      subtitle='Tap to compare in your browser'
      onPress={() => openLink(job.inputUri)}
    />
  )
}
