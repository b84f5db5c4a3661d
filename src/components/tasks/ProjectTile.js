import { getPersonTone } from '../ui/Avatar.js';
import IconTile from '../ui/IconTile.js';

export default function ProjectTile({ project }) {
    return project.archived ? (
        <IconTile icon="archive-outline" tone="neutral" />
    ) : (
        <IconTile icon="folder-outline" tone={getPersonTone(project.name)} />
    );
}
