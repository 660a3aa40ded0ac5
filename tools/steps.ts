/** The steps named on the command line, or all of them. */
export function chosenSteps<Step>(
  steps: Record<string, Step>,
): [name: string, step: Step][] {
  const names = process.argv.slice(2);
  const unknown = names.filter(name => !Object.hasOwn(steps, name));
  if (unknown.length > 0) {
    console.error(
      `Unknown step ${unknown.join(', ')}. Choose from: ${Object.keys(steps).join(', ')}.`,
    );
    process.exit(2);
  }
  return Object.entries(steps).filter(
    ([name]) => names.length === 0 || names.includes(name),
  );
}
