import { readFile } from 'node:fs/promises';

/** Runs a script that takes the path of a JSON array, and prints an array with one reply for each of its entries. */
export async function answerEach<Question>(
  script: string,
  example: string,
  answer: (question: Question) => Promise<object>,
) {
  try {
    const [, , path] = process.argv;
    if (!path) throw new Error(`Usage: npm run -s ${script} -- FILE, a JSON array of ${example}`);
    const replies = [];
    for (const question of JSON.parse(await readFile(path, 'utf8')) as Question[]) replies.push(await answer(question));
    console.log(JSON.stringify(replies));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
