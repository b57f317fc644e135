import type { LiveSource } from '../LiveSource';
import { convertFirebaseError } from './convertFirebaseError';

/** Reports both values once each source has one, and again whenever either changes. */
export function combineSources<First, Second>(
  watchFirst: LiveSource<First>,
  watchSecond: LiveSource<Second>,
): LiveSource<[First, Second]> {
  return ({ onValue, onError }) => {
    const latest: { first?: [First]; second?: [Second] } = {};

    function update(change: typeof latest) {
      const { first, second } = Object.assign(latest, change);
      if (first && second) onValue([...first, ...second]);
    }

    const stopFirst = watchFirst({ onValue: (value) => update({ first: [value] }), onError });
    const stopSecond = watchSecond({ onValue: (value) => update({ second: [value] }), onError });
    return () => {
      stopFirst();
      stopSecond();
    };
  };
}

/**
 * Reports `transform` of the values of `source`. Transforms run one at a time, and skip a value
 * that a newer one has replaced, so a burst of changes costs few requests.
 */
export function mapSource<Input, Output>(
  source: LiveSource<Input>,
  transform: (input: Input) => Output | Promise<Output>,
): LiveSource<Output> {
  return ({ onValue, onError }) => {
    let queue = Promise.resolve();
    let latestVersion = 0;
    let isStopped = false;

    async function reportOutput(input: Input) {
      try {
        const output = await transform(input);
        if (!isStopped) onValue(output);
      } catch (error) {
        if (!isStopped) onError(convertFirebaseError(error));
      }
    }

    const unsubscribe = source({
      onValue: (input) => {
        const version = ++latestVersion;
        queue = queue.then(async () => {
          if (!isStopped && version === latestVersion) await reportOutput(input);
        });
      },
      onError,
    });
    return () => {
      isStopped = true;
      unsubscribe();
    };
  };
}
