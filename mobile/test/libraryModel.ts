// What the user should find in the Library: the result of every change that was not undone, made in its order.
import { strict as assert } from 'node:assert';

const MAX_LEVELS = 20;

export const idsOf = (rows) => rows.map(({ id }) => id).sort();

/** Rows of `{ id, folderId, name, kind, size }`. */
export class Tree {
  constructor(public rows = []) {}

  get = (id) => this.rows.find((row) => row.id === id);
  folders = () => this.rows.filter((row) => row.kind === 'folder');
  /** The rows and all that they hold. */
  within = (ids) => this.rows.filter((row) => [row, ...this.above(row)].some(({ id }) => ids.includes(id)));
  outermost = (ids) =>
    this.rows.filter((row) => ids.includes(row.id) && !this.above(row).some(({ id }) => ids.includes(id)));

  /** Stops one past the limit, which a cycle reaches too. */
  above(row) {
    const found = [];
    for (let at = this.get(row.folderId); at && found.length <= MAX_LEVELS; at = this.get(at.folderId)) found.push(at);
    return found;
  }

  /** The number of items, their area and their length. */
  totals(ids) {
    const items = this.within(ids).filter((row) => row.kind !== 'folder');
    const sum = (kind) => items.reduce((total, row) => total + (row.kind === kind ? row.size : 0), 0);
    return [items.length, sum('area'), sum('distance')];
  }

  isSound() {
    const names = this.folders().map((row) => `${row.folderId} ${row.name.toLowerCase()}`);
    return (
      this.rows.every((row) => row.folderId === null || this.get(row.folderId)) &&
      this.folders().every((row) => this.above(row).length < MAX_LEVELS) &&
      new Set(names).size === names.length
    );
  }

  /** Throws unless the change finds each row as it did when it was first made. */
  after({ added = [], removedIds = [], updates = [] }) {
    assert.deepEqual(idsOf(this.within(removedIds)), removedIds);
    for (const { id, from } of updates) assert.deepEqual(this.get(id), { ...this.get(id), ...from });
    const updated = this.rows.map((row) => ({ ...row, ...updates.find(({ id }) => id === row.id)?.to }));
    return new Tree([...updated.filter(({ id }) => !removedIds.includes(id)), ...added]);
  }
}

/** The part of a change that gives a row new values. */
export const update = (row, to) => ({
  id: row.id,
  from: Object.fromEntries(Object.keys(to).map((key) => [key, row[key]])),
  to,
});

export class Model {
  tree: Tree;
  changes = [];
  offerIds = [];

  constructor(private start = new Tree()) {
    this.tree = start;
  }

  /** A change with an `operationId` can be undone. */
  record(change) {
    this.tree = this.tree.after(change);
    this.changes.push(change);
    if (change.operationId) this.offerIds.push(change.operationId);
  }

  /** Replays the history as if these operations had never happened. */
  forget(operationIds) {
    this.changes = this.changes.filter((change) => !operationIds.includes(change.operationId));
    this.offerIds = this.offerIds.filter((id) => !operationIds.includes(id));
    this.tree = this.changes.reduce((tree, change) => tree.after(change), this.start);
  }
}
