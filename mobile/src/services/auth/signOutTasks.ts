type Task = (account: string) => unknown;

const tasks = new Set<Task>();

/**
 * Registers work that must be over before an account leaves, by sign-out or by deletion.
 * The task is awaited, and one that fails keeps the account signed in. Returns the call that removes it.
 */
export function beforeSignOut(task: Task): () => void {
  tasks.add(task);
  return () => void tasks.delete(task);
}

export async function runSignOutTasks(account: string): Promise<void> {
  await Promise.all([...tasks].map((task) => task(account)));
}
