// Which later operations an Undo must take back with it. Two operations can be undone in either order unless one
// changes something that the other changes or relies on (Bernstein's conditions).
import type { Operation, Step } from '@/types/library';
import { foldersAbove, slotOf, type Placed } from './folderTree';

/** A row as it is now, with the operations that added it and deleted it. */
export interface TrackedRow extends Placed {
  addedBy: number | null;
  deletedBy: number | null;
}

interface Footprint {
  id: number;
  changes: Set<string>;
  reliesOn: Set<string>;
}

/** Rewinds the operations on a copy of `rows`, so that each is seen in the tree that it found and the one that it left. */
function footprintsOf(operations: Operation[], rows: TrackedRow[]): Footprint[] {
  const tree = new Map<string, Placed>(rows.map((row) => [row.id, row]));
  return [...operations].reverse().map(({ id, steps }) => {
    const addedOrDeleted = rows.filter((row) => row.addedBy === id || row.deletedBy === id);
    const changes = new Set(addedOrDeleted.map((row) => `existence ${row.id}`));
    const reliesOn = new Set<string>();

    function note(row: Placed, { folderId, name, newShapeId }: Step) {
      const moved = folderId !== undefined;
      const above = foldersAbove(tree, row);
      [row, ...above].forEach((needed) => reliesOn.add(`existence ${needed.id}`));
      if (moved) changes.add(`place ${row.id}`);
      if (name || newShapeId) changes.add(`content ${row.id}`);
      if (row.kind !== 'folder') return;
      changes.add(`name ${slotOf(row)}`);
      // Moving any folder above could make this one nest too deep, or inside itself.
      if (moved || !name) above.forEach((folder) => reliesOn.add(`place ${folder.id}`));
    }

    const states = steps.flatMap((step) => {
      const { folderId, name } = step;
      const after = tree.get(step.id);
      if (!after) return [];
      const before = {
        ...after,
        name: name ?? after.name,
        folderId: folderId === undefined ? after.folderId : folderId,
      };
      return { step, after, before };
    });
    states.forEach(({ after, step }) => note(after, step));
    states.forEach(({ before }) => tree.set(before.id, before));
    states.forEach(({ before, step }) => note(before, step));
    return { id, changes, reliesOn };
  });
}

const disturbs = (one: Footprint, other: Footprint) =>
  [...one.changes].some((fact) => other.changes.has(fact) || other.reliesOn.has(fact));

/**
 * For each operation's id, the ids of the later ones that must be undone first. `operations` are oldest first.
 * `rows` are those that they acted on, and every folder that holds or held one.
 */
export function findDependencies(operations: Operation[], rows: TrackedRow[]): Map<number, Set<number>> {
  const newestFirst = footprintsOf(operations, rows);
  const dependencies = new Map<number, Set<number>>();
  newestFirst.forEach((operation, index) => {
    const direct = newestFirst
      .slice(0, index)
      .filter((later) => disturbs(later, operation) || disturbs(operation, later));
    dependencies.set(operation.id, new Set(direct.flatMap(({ id }) => [id, ...(dependencies.get(id) ?? [])])));
  });
  return dependencies;
}
