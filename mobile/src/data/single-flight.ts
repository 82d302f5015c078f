/** While a call is under way, further calls share its result instead of starting another. */
export function singleFlight<Arguments extends unknown[], Result>(
  task: (...args: Arguments) => Promise<Result>,
): (...args: Arguments) => Promise<Result> {
  let underWay: Promise<Result> | null = null;

  return (...args) => {
    underWay ??= task(...args).finally(() => {
      underWay = null;
    });

    return underWay;
  };
}
