/** Prints a claim, and fails the script if it does not hold. */
export function check(claim: string, holds: boolean): void {
  console.log(`${holds ? 'ok  ' : 'FAIL'} ${claim}`);
  if (!holds) {
    process.exitCode = 1;
  }
}
